import { EURO_CASH_UNITS } from '@/domain/payment/cash-units';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { createSampleRegister } from '@dev/fakes/sample-register';
import { BASIC_MENU } from './basic-menu';

/** The sample rooms with a menu that uses no optional field, and no capability for table service. */
export function createBasicCatalog(language = 'en') {
  const { rooms, tables } = createSampleCatalog(language);
  return {
    catalogVersion: 1,
    currency: 'EUR',
    ...EURO_CASH_UNITS,
    capabilities: ['tips', 'transfer'],
    optionGroups: [],
    courses: [],
    discounts: [],
    voidReasons: [],
    rooms,
    tables: tables.filter(({ kind }) => kind !== 'counter'),
    categories: BASIC_MENU.map(({ id, name }, sort) => ({ id, name: name[language], sort })),
    products: BASIC_MENU.flatMap(({ id: categoryId, taxRatePct, items }) =>
      items.map(([id, priceCents, englishName, germanName = englishName]) => {
        const name = language === 'de' ? germanName : englishName;
        return { id, categoryId, name, priceCents, taxRatePct, active: true };
      }),
    ),
  };
}

export function createBasicRegister(overrides = {}) {
  return createSampleRegister({ catalog: createBasicCatalog(), stockCounts: {}, ...overrides });
}
