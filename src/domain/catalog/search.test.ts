import { createSearch } from './search';

function searchNames(names, query) {
  return createSearch(names, (name) => [name])(query);
}

const MENU = ['Crème brûlée', 'Weißbier', 'Käsespätzle', 'Kiełbasa', 'Lager 0.5 L', 'Gruener Tee'];

test.each([
  ['creme', 'Crème brûlée'],
  ['CRÈME', 'Crème brûlée'],
  ['weiss', 'Weißbier'],
  ['kaese', 'Käsespätzle'],
  ['kase', 'Käsespätzle'],
  ['kielbasa', 'Kiełbasa'],
  ['grüner', 'Gruener Tee'],
  ['  lager   0,5 ', 'Lager 0.5 L'],
])('finds "%s" in %s', (query, expectedName) => {
  expect(searchNames(MENU, query)).toEqual([expectedName]);
});

test('matches words in any order', () => {
  expect(searchNames(MENU, 'brulee creme')).toEqual(['Crème brûlée']);
});

test('requires every word of the query', () => {
  expect(searchNames(MENU, 'creme lager')).toEqual([]);
});

test('ranks a word start above a substring', () => {
  expect(searchNames(['Weißbier', 'Dunkles Bier'], 'bier')).toEqual(['Dunkles Bier', 'Weißbier']);
});

test('ranks an exact name first', () => {
  expect(searchNames(['21', '12', '1'], '1')).toEqual(['1', '12', '21']);
});

test.each(['daniels', "daniel's", 'daniel’s'])('ignores the apostrophe for "%s"', (query) => {
  expect(searchNames(['Daniel’s Punch', 'Cola'], query)).toEqual(['Daniel’s Punch']);
});

test('finds a name in a non-Latin script', () => {
  expect(searchNames(['Борщ', 'Cola'], 'БОР')).toEqual(['Борщ']);
});

test('returns every item in its order for an empty query', () => {
  expect(searchNames(['Tea', 'Cola'], ' ')).toEqual(['Tea', 'Cola']);
});
