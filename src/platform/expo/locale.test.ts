import { selectLocale } from './locale';

test.each([
  [['de'], 'AT', { language: 'de', formatTag: 'de-AT' }],
  [['en', 'de'], 'DE', { language: 'en', formatTag: 'en-DE' }],
  [['hu', 'de', 'en'], 'AT', { language: 'de', formatTag: 'de-AT' }],
  [['ar'], 'EG', { language: 'en', formatTag: 'en-EG' }],
  [['en'], '150', { language: 'en', formatTag: 'en-150' }],
  [['de'], null, { language: 'de', formatTag: 'de' }],
  [['de'], 'EEA', { language: 'de', formatTag: 'de' }],
])('maps the languages %j in the region %s to %j', (languageCodes, regionCode, expected) => {
  const systemLocales = languageCodes.map((languageCode) => ({ languageCode, regionCode }));
  expect(selectLocale(systemLocales)).toEqual(expected);
});
