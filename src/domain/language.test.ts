import { resolveLocale } from './language';

test.each([
  ['en', 'en-AT', 'system', { language: 'en', formatTag: 'en-AT' }],
  ['en', 'en-AT', 'de', { language: 'de', formatTag: 'de-AT' }],
  ['de', 'de-DE', 'en', { language: 'en', formatTag: 'en-DE' }],
  ['de', 'de', 'en', { language: 'en', formatTag: 'en' }],
])('resolves %s (%s) with the preference %s to %j', (language, formatTag, preference, expected) => {
  expect(resolveLocale({ language, formatTag }, preference)).toEqual(expected);
});
