import { range } from 'es-toolkit';
import { createSampleCatalog } from '@dev/fake-register/sample-catalog';

/** Replaces fields of one option at the register. With `changes` null, it removes the option. */
export function updateOption(operator, optionId, changes) {
  const optionGroups = operator.getCatalog().optionGroups.map((group) => ({
    ...group,
    options: group.options
      .filter(({ id }) => id !== optionId || changes !== null)
      .map((option) => (option.id === optionId ? { ...option, ...changes } : option)),
  }));
  operator.replaceCatalog({ optionGroups });
}

const MAIN_INGREDIENTS = ['Chicken', 'Beef', 'Crispy duck', 'King prawns', 'Tofu', 'Pork belly'];
const STYLES = ['Szechuan', 'Sweet and sour', 'Red curry', 'Teriyaki', 'Black bean'];
const FORMS = ['specials', 'noodles', 'rice bowls', 'from the wok', 'hot pots'];
const SIDES = ['with seasonal vegetables and jasmine rice', 'with cashews and fried noodles'];

/** 300 long, numbered names in 25 categories. */
export function createLargeCatalog(language = 'en') {
  const categories = FORMS.flatMap((form) => STYLES.map((style) => `${style} ${form}`)).map(
    (name, sort) => ({ id: `c-${sort}`, name, sort, kind: 'food' }),
  );
  const products = range(300).map((index) => {
    const categoryIndex = Math.floor(index / 12);
    const style = STYLES[categoryIndex % STYLES.length];
    return {
      id: `p-${index + 1}`,
      categoryId: `c-${categoryIndex}`,
      name: `${index + 1} ${style} ${MAIN_INGREDIENTS[Math.floor(index / 2) % 6]} ${SIDES[index % 2]}`,
      priceCents: 990 + 10 * index,
      taxRatePct: 7,
      active: true,
      allergens: index % 2 === 0 ? ['soy'] : ['soy', 'nuts', 'gluten'],
    };
  });
  return { ...createSampleCatalog(language), categories, products };
}
