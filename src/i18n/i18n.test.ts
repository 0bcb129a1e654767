import { createI18n } from './i18n';

test.each([
  ['de-AT', 'Bankomat'],
  ['de-DE', 'EC-Karte'],
  ['de', 'EC-Karte'],
  ['en-AT', 'Debit'],
])('names the debit card for %s as %s', (languageTag, expected) => {
  expect(createI18n(languageTag).t('common.methods.debit')).toBe(expected);
});

test('takes the texts that Austria does not override from German', () => {
  expect(createI18n('de-AT').t('shift.totals.partCount', { count: 2 })).toBe('2 Zahlungen');
});
