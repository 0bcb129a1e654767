import { formatWrappingName } from './name-wrapping';

test.each([
  ['Apple spritzer 0.5 L', 'Apple spritzer 0.5\u00A0L'],
  ['Obstler 2 cl (Schnaps)', 'Obstler 2\u00A0cl (Schnaps)'],
])('joins the number and the unit of "%s"', (name, expectedName) => {
  expect(formatWrappingName(name)).toBe(expectedName);
});

test.each([
  ['Holunderblütenlimonade', ['Holunderblüten', 'limonade']],
  ['Zwiebelrostbraten', ['Zwiebel', 'rostbraten']],
])('inserts soft hyphens between the syllables of "%s"', (name, expectedParts) => {
  expect(formatWrappingName(name).split('\u00AD')).toEqual(expectedParts);
});

test.each(['Wiener Schnitzel', 'Holundersaft', '12 Szechuan noodles'])('keeps "%s"', (name) => {
  expect(formatWrappingName(name)).toBe(name);
});
