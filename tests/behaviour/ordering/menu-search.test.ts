import { createSampleCatalog } from '@dev/fake-register/sample-catalog';
import { createLargeCatalog } from '@tests/support/sample-menus';
import { buildMenu, createMenuSearch } from '@/domain/catalog/menu';

function searchIds(query, catalog = createSampleCatalog('en')) {
  return createMenuSearch(buildMenu(catalog))(query).map(({ id }) => id);
}

test.each([
  ['schnitzl', 'schnitzel'],
  ['wiener schnitzle', 'schnitzel'],
  ['capuccino', 'cappuccino'],
  ['expresso', 'espresso'],
  ['burgers', 'burger'],
  ['cocacola', 'cola'],
  ['502', 'steak'],
  ['lager 0,5', 'lager'],
  ['1/4', 'veltliner'],
])('finds "%s" first as %s in the sample menu', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('finds the products of a category by its name', () => {
  expect(searchIds('coffee')).toEqual([
    'espresso',
    'americano',
    'cappuccino',
    'latte-macchiato',
    'hot-chocolate',
    'tea',
  ]);
});

test.each([
  ['12', 'p-12'],
  ['287', 'p-287'],
  ['teriaki duck cashews hot', 'p-282'],
])('finds "%s" first as %s among 300 numbered names', (query, expectedId) => {
  expect(searchIds(query, createLargeCatalog())[0]).toBe(expectedId);
});

test('ignores option groups without the capability options', () => {
  const menu = buildMenu({ ...createSampleCatalog('en'), capabilities: [] });
  expect(menu.productsById.get('steak').optionGroups).toEqual([]);
});

test('finds the product of the category that the query names', () => {
  const catalog = createSampleCatalog('en');
  const categories = ['Pizza', 'Pasta'].map((name, sort) => ({ id: name, name, sort }));
  const products = categories.map(({ id }) => ({
    ...catalog.products[0],
    id: `funghi-${id}`,
    categoryId: id,
    name: 'Funghi',
  }));

  expect(searchIds('pasta funghi', { ...catalog, categories, products })).toEqual(['funghi-Pasta']);
});
