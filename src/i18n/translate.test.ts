import { createTranslate } from './translate';

test.each([
  ['de-AT', 'Bankomat'],
  ['de-DE', 'EC-Karte'],
  ['de', 'EC-Karte'],
  ['en-AT', 'Debit'],
])('names the debit card for %s as %s', (languageTag, expected) => {
  expect(createTranslate(languageTag)('common.methods.debit')).toBe(expected);
});

test('takes the texts that Austria does not override from German', () => {
  expect(createTranslate('de-AT')('shift.totals.partCount', { count: 2 })).toBe('2 Zahlungen');
});
