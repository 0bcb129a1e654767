import { range } from 'es-toolkit/math/range';
import type { Catalog, Product, Table } from '@/domain/catalog/catalog';
import type { Language } from '@/domain/language';
import { EURO_CASH_UNITS } from '@/domain/payment/cash-units';
import { SAMPLE_MENU } from './sample-menu';

const ROOMS = [
  { id: 'dining-room', name: { en: 'Dining room', de: 'Gaststube' } },
  { id: 'garden', name: { en: 'Garden', de: 'Biergarten' } },
  { id: 'bar', name: { en: 'Bar', de: 'Bar' } },
];

function createNumberedTables(roomId: string, numbers: number[]): Table[] {
  return numbers.map((number) => ({ id: `t-${number}`, roomId, name: String(number) }));
}

function createTables(): Table[] {
  const diningRoomNumbers = range(1, 19).filter((number) => number !== 13);
  return [
    ...createNumberedTables('dining-room', diningRoomNumbers),
    ...createNumberedTables('garden', range(21, 28)),
    { id: 't-terrace-1', roomId: 'garden', name: 'Stehtisch Terrasse 1' },
    { id: 't-terrace-2', roomId: 'garden', name: 'Stehtisch Terrasse 2' },
    ...createNumberedTables('bar', range(31, 34)),
    { id: 't-regulars', roomId: 'bar', name: 'Stammtisch' },
  ];
}

function createProducts(language: Language): Product[] {
  return SAMPLE_MENU.flatMap(({ id: categoryId, taxRatePct, items }) =>
    items.map(([id, priceCents, englishName, germanName = englishName]) => {
      const name = language === 'de' ? germanName : englishName;
      return { id, categoryId, name, priceCents, taxRatePct, active: true };
    }),
  );
}

export function createSampleCatalog(language: Language): Catalog {
  return {
    catalogVersion: 1,
    currency: 'EUR',
    ...EURO_CASH_UNITS,
    capabilities: ['tips', 'transfer'],
    rooms: ROOMS.map(({ id, name }, sort) => ({ id, name: name[language], sort })),
    tables: createTables(),
    categories: SAMPLE_MENU.map(({ id, name }, sort) => ({ id, name: name[language], sort })),
    products: createProducts(language),
  };
}
