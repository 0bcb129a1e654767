import { range } from 'es-toolkit/math/range';
import { omit } from 'es-toolkit/object/omit';
import type { Catalog, Product, Table } from '@/domain/catalog/catalog';
import type { Language } from '@/domain/language';
import { EURO_CASH_UNITS } from '@/domain/payment/cash-units';
import { SAMPLE_DISHES } from './sample/dishes';
import { SAMPLE_DRINKS } from './sample/drinks';
import { DRINK_TAX_RATE_PCT, FOOD_TAX_RATE_PCT, type SampleCategory } from './sample/menu';
import { SAMPLE_OPTION_GROUPS } from './sample/options';
import { translateName } from './sample/translatable';

export const SAMPLE_STOCK_COUNTS = { steak: 8, duck: 5 };

const { beer, wine, soft, coffee, other } = SAMPLE_DRINKS;
const CATEGORIES: SampleCategory[] = [beer, wine, soft, ...SAMPLE_DISHES, coffee, other];

const COURSES = [
  { id: 'starters', name: { en: 'Starters', de: 'Vorspeisen' } },
  { id: 'mains', name: { en: 'Mains', de: 'Hauptgang' } },
  { id: 'desserts', name: 'Desserts' },
];

const DISCOUNTS = [
  { id: 'ten-percent', name: '10 %', ratePct: 10 },
  { id: 'twenty-percent', name: '20 %', ratePct: 20 },
  { id: 'on-the-house', name: { en: 'On the house', de: 'Aufs Haus' }, ratePct: 100 },
];

const VOID_REASONS = [
  { id: 'wrong-item', name: { en: 'Wrong item', de: 'Fehlbon' } },
  { id: 'not-wanted', name: { en: 'Not wanted', de: 'Abbestellt' } },
  { id: 'complaint', name: { en: 'Complaint', de: 'Reklamation' } },
];

const ROOMS = [
  { id: 'dining-room', name: { en: 'Dining room', de: 'Gaststube' } },
  { id: 'garden', name: { en: 'Garden', de: 'Biergarten' } },
  { id: 'bar', name: { en: 'Bar', de: 'Bar' } },
];

function createNumberedTables(roomId: string, numbers: number[]): Table[] {
  return numbers.map((number) => ({ id: `t-${number}`, roomId, name: String(number) }));
}

function createTables(language: Language): Table[] {
  const diningRoomNumbers = range(1, 19).filter((number) => number !== 13);
  return [
    ...createNumberedTables('dining-room', diningRoomNumbers),
    ...createNumberedTables('garden', range(21, 28)),
    { id: 't-terrace-1', roomId: 'garden', name: 'Stehtisch Terrasse 1' },
    { id: 't-terrace-2', roomId: 'garden', name: 'Stehtisch Terrasse 2' },
    ...createNumberedTables('bar', range(31, 34)),
    { id: 't-regulars', roomId: 'bar', name: 'Stammtisch' },
    {
      id: 't-counter',
      roomId: 'bar',
      name: language === 'de' ? 'Theke' : 'Counter',
      kind: 'counter',
    },
  ];
}

function createProducts(language: Language): Product[] {
  return CATEGORIES.flatMap(({ id: categoryId, kind, products }, categoryIndex) =>
    products.map((product, productIndex) => ({
      ...translateName(product, language),
      categoryId,
      productNumber: String((categoryIndex + 1) * 100 + productIndex + 1),
      taxRatePct: kind === 'food' ? FOOD_TAX_RATE_PCT : DRINK_TAX_RATE_PCT,
      active: true,
    })),
  );
}

export function createSampleCatalog(language: Language): Catalog {
  return {
    catalogVersion: 1,
    currency: 'EUR',
    ...EURO_CASH_UNITS,
    capabilities: [
      'tips',
      'transfer',
      'options',
      'courses',
      'seats',
      'discounts',
      'prints',
      'names',
    ],
    rooms: ROOMS.map(({ id, name }, sort) => ({ id, name: name[language], sort })),
    tables: createTables(language),
    categories: CATEGORIES.map((category, sort) => ({
      ...translateName(omit(category, ['products']), language),
      sort,
    })),
    optionGroups: SAMPLE_OPTION_GROUPS.map((group) => ({
      ...translateName(group, language),
      options: group.options.map((option) => ({
        ...translateName(option, language),
        active: true,
      })),
    })),
    courses: COURSES.map((course, sort) => ({ ...translateName(course, language), sort })),
    discounts: DISCOUNTS.map((discount) => translateName(discount, language)),
    voidReasons: VOID_REASONS.map((reason) => translateName(reason, language)),
    products: createProducts(language),
  };
}
