import { appendNote, parseQty } from './line-input';

test.each([
  ['0', 0],
  [' 12 ', 12],
  ['007', 7],
  ['999', 999],
])('parses "%s" as qty %d', (text, expectedQty) => {
  expect(parseQty(text)).toBe(expectedQty);
});

test.each(['', ' ', '1000', '-1', '1.5', '1,5', '1 2', '1e2', '0x10', 'two'])(
  'rejects "%s" as a qty',
  (text) => {
    expect(parseQty(text)).toBeNull();
  },
);

test.each([
  ['', 'No ice', 'No ice'],
  ['Nut allergy', 'No ice', 'Nut allergy, No ice'],
  ['Nut allergy, ', 'No ice', 'Nut allergy, No ice'],
  ['no ice', 'No ice, lemon', 'no ice, lemon'],
  ['0,3 l', 'No ice', '0,3 l, No ice'],
])('appends to "%s" the note "%s" as "%s"', (note, addition, expectedNote) => {
  expect(appendNote(note, addition)).toBe(expectedNote);
});
