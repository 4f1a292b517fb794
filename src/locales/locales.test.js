import { NAMESPACES, resources } from './resources';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;
const PLURAL_FORMS = {
  az: ['one', 'other'],
  en: ['one', 'other'],
  ru: ['one', 'few', 'many', 'other'],
};

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Returns the keys that `language` needs: English's, with its own plural forms. */
function listExpectedKeys(language, namespace) {
  const keys = flattenTexts(resources.en[namespace]).flatMap(([key]) =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX_PATTERN, `_${form}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

function listPlaceholders(language, namespace) {
  const placeholders = flattenTexts(resources[language][namespace]).flatMap(([key, text]) =>
    (text.match(/{{(?!count}})\w+/g) ?? []).map(
      (name) => `${key.replace(PLURAL_SUFFIX_PATTERN, '')} ${name}`,
    ),
  );
  return [...new Set(placeholders)].sort();
}

describe.each(['az', 'en', 'ru'])('%s', (language) => {
  test.each(NAMESPACES)('has every key and plural form of %s', (namespace) => {
    const keys = flattenTexts(resources[language][namespace]).map(([key]) => key);

    expect(keys.sort()).toEqual(listExpectedKeys(language, namespace));
  });

  test.each(NAMESPACES)('has the placeholders of %s', (namespace) => {
    expect(listPlaceholders(language, namespace)).toEqual(listPlaceholders('en', namespace));
  });
});
