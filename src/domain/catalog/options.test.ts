import { findAllergens } from './allergens';
import { isValidSelection, listDefaultOptionIds, toggleOption } from './options';

function createGroup(minCount, maxCount, ...options) {
  return { minCount, maxCount, options: options.map((option) => ({ active: true, ...option })) };
}

const SIDE = createGroup(
  1,
  1,
  { id: 'fries', isDefault: true },
  { id: 'salad' },
  { id: 'rice', active: false },
);
const EXTRAS = createGroup(0, 2, { id: 'egg' }, { id: 'bacon' }, { id: 'onions' });
const BURGER = { optionGroups: [SIDE, EXTRAS] };

test.each([
  [['fries'], true],
  [['egg', 'salad', 'bacon'], true],
  [[], false],
  [['fries', 'salad'], false],
  [['rice'], false],
  [['fries', 'unknown'], false],
  [['fries', 'egg', 'bacon', 'onions'], false],
])('validates the selection %j as %s', (optionIds, expected) => {
  expect(isValidSelection(BURGER, optionIds)).toBe(expected);
});

test('replaces the default of a group with the chosen option', () => {
  expect(listDefaultOptionIds(BURGER, 'salad')).toEqual(['salad']);
});

test('omits a default that is sold out', () => {
  const group = createGroup(1, 1, { id: 'fries', isDefault: true, active: false });
  expect(listDefaultOptionIds({ optionGroups: [group] })).toEqual([]);
});

test.each([
  ['replaces a single choice', SIDE, 'salad', ['egg', 'salad']],
  ['keeps a required single choice', SIDE, 'fries', ['egg', 'fries']],
  ['adds a further extra', EXTRAS, 'bacon', ['fries', 'egg', 'bacon']],
  ['removes a chosen extra', EXTRAS, 'egg', ['fries']],
])('toggleOption %s', (_title, group, optionId, expectedIds) => {
  expect(toggleOption(group, ['fries', 'egg'], optionId)).toEqual(expectedIds);
});

test('reports incomplete allergens if an option has no list', () => {
  expect(findAllergens([{ allergens: ['milk'] }, {}])).toEqual({
    allergens: ['milk'],
    isComplete: false,
  });
});
