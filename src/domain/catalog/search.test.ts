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

const TYPO_MENU = [
  'Wiener Melange',
  'Wiener Schnitzel',
  'Cappuccino',
  'Espresso',
  'Burger',
  'Coca-Cola',
];

test.each([
  ['schnitzl', 'Wiener Schnitzel'],
  ['wiener schnitzle', 'Wiener Schnitzel'],
  ['capuccino', 'Cappuccino'],
  ['capucino', 'Cappuccino'],
  ['capucc', 'Cappuccino'],
  ['expresso', 'Espresso'],
  ['burgers', 'Burger'],
  ['bugrer', 'Burger'],
  ['cocacola', 'Coca-Cola'],
])('finds the mistyped "%s" as %s', (query, expectedName) => {
  expect(searchNames(TYPO_MENU, query)).toEqual([expectedName]);
});

test.each([
  ['three letters', 'tee', 'Tea'],
  ['seven letters', 'expreso', 'Espresso'],
])('limits the typos in a word of %s', (_length, query, name) => {
  expect(searchNames([name], query)).toEqual([]);
});

test('ranks exact, whole word, word start, substring and typo in this order', () => {
  expect(searchNames(['Bear', 'Rootbeer', 'Beerenauslese', 'Wheat beer', 'Beer'], 'beer')).toEqual([
    'Beer',
    'Wheat beer',
    'Beerenauslese',
    'Rootbeer',
    'Bear',
  ]);
});

test('ranks an exact name of two words first', () => {
  expect(searchNames(['Wheat beer dark', 'Wheat beer'], 'wheat beer')[0]).toBe('Wheat beer');
});

test('ranks a whole number above the numbers that start with it', () => {
  expect(searchNames(['120 Duck', '121 Beef', '12 Tonno'], '12')[0]).toBe('12 Tonno');
});

test('allows no typo in digits', () => {
  expect(searchNames(['Barolo 2019', 'Barolo 2018'], '2018')).toEqual(['Barolo 2018']);
});

test.each([
  ['ارز', 'أرز بالدجاج'],
  ['حمص', 'حمّص'],
  ['コーラ', 'ｺｰﾗ'],
  ['びーる', 'ビール'],
  ['🌶️', 'Diavola🌶'],
])('finds only one name for "%s"', (query, expectedName) => {
  const names = ['أرز بالدجاج', 'حمّص', 'ｺｰﾗ', 'ビール', 'ヒール', 'Diavola🌶', 'Beer 🍺'];
  expect(searchNames(names, query)).toEqual([expectedName]);
});

test.each(['🍕', '?!'])('finds nothing for "%s", which no name contains', (query) => {
  expect(searchNames(['Pizza', 'Beer 🍺'], query)).toEqual([]);
});

test('finds a table by a mistyped word and its number', () => {
  const names = ['2', 'Stehtisch Terrasse 12', 'Stehtisch Terrasse 2'];
  expect(searchNames(names, 'terasse 2')[0]).toBe('Stehtisch Terrasse 2');
});

test('ranks the primary name above a secondary name', () => {
  const items = [
    ['Cola', 'Soft'],
    ['Soup', 'Starters'],
  ];
  expect(createSearch(items, (names) => names)('so')[0]).toEqual(['Soup', 'Starters']);
});
