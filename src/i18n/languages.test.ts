import { resolveLanguage } from './languages';

it.each([
  [['bn-IN', 'en-US'], 'bn'],
  [['fr-FR', 'es-419', 'hi'], 'es'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('resolves the tags %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});
