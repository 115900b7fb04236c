import { collectUsedKeys } from '../test-support/translationUsage';
import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /{{.*?}}|<.*?>/g;
const NON_LATIN_DIGIT_PATTERN = /[०-९০-৯]/;

function flattenMessages(resource, keyPrefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenMessages(value, `${keyPrefix}${name}.`),
  );
}

function loadMessages(language) {
  const resource = createI18n(language).getResourceBundle(
    language,
    'translation',
  );
  return Object.fromEntries(flattenMessages(resource));
}

const englishMessages = loadMessages('en');

/** Returns the English keys, with each plural key in the forms that `language` has. */
function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishMessages).flatMap(key =>
    pluralCategories.map(category =>
      key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
    ),
  );
  return [...new Set(keys)];
}

function joinPlaceholders(message = '') {
  return message.match(PLACEHOLDER_PATTERN)?.sort().join();
}

describe.each(LANGUAGES)('%s', language => {
  const messages = loadMessages(language);
  const keys = Object.keys(messages);
  const expectedKeys = listExpectedKeys(language);

  it('has text for every key and plural form', () => {
    expect(expectedKeys.filter(key => !messages[key])).toEqual([]);
  });

  it('has no extra key', () => {
    expect(keys.filter(key => !expectedKeys.includes(key))).toEqual([]);
  });

  // Every plural form needs the number, because `one` also covers 0 and 0.5 in Hindi and Bengali.
  it('has the placeholders and tags of the English text', () => {
    const mismatchedKeys = keys.filter(key => {
      const englishKey = key.replace(PLURAL_SUFFIX_PATTERN, '_other');
      return (
        joinPlaceholders(messages[key]) !==
        joinPlaceholders(englishMessages[englishKey])
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  it('uses Latin digits, as interpolated numbers do', () => {
    expect(
      keys.filter(key => NON_LATIN_DIGIT_PATTERN.test(messages[key])),
    ).toEqual([]);
  });
});

it('has no English key that the source does not use', () => {
  const usedKeys = collectUsedKeys();

  const unusedKeys = Object.keys(englishMessages).filter(
    key => !usedKeys.has(key.replace(PLURAL_SUFFIX_PATTERN, '')),
  );

  expect(unusedKeys).toEqual([]);
});
