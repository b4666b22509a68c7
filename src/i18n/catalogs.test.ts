import { i18n, LANGUAGES } from '.';
import { ar } from './ar';
import { en } from './en';
import { fr } from './fr';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const REQUIRED_PLURAL_FORMS = {
  fr: ['one', 'other'],
  en: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
};

function flattenCatalog(catalog: object, prefix = ''): [string, string][] {
  return Object.entries(catalog).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

/** Plural forms share one entry, because a form such as the Arabic dual omits `count`. */
function listVariablesByKey(entries: [string, string][]) {
  const variablesByKey: Record<string, string[]> = {};
  for (const [key, text] of entries) {
    const stem = key.replace(PLURAL_SUFFIX, '');
    const variables = text.match(/(?<={{\s*)\w+/g) ?? [];
    variablesByKey[stem] = [...new Set([...(variablesByKey[stem] ?? []), ...variables])].sort();
  }
  return variablesByKey;
}

const entries = { fr: flattenCatalog(fr), ar: flattenCatalog(ar), en: flattenCatalog(en) };

test.each(['ar', 'en'] as const)('%s has the keys and variables of fr', language => {
  expect(listVariablesByKey(entries[language])).toEqual(listVariablesByKey(entries.fr));
});

test.each(LANGUAGES)('%s has every plural form of its language', language => {
  const keys = entries[language].map(([key]) => key);

  const missingKeys = keys
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key =>
      REQUIRED_PLURAL_FORMS[language].map(form => key.replace(PLURAL_SUFFIX, `_${form}`)),
    )
    .filter(key => !keys.includes(key));

  expect([...new Set(missingKeys)]).toEqual([]);
});

test.each(LANGUAGES)('%s has no blank text', language => {
  expect(entries[language].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test.each(LANGUAGES)('%s has no U+202F, which neither font contains', language => {
  expect(entries[language].filter(([, text]) => text.includes('\u202F'))).toEqual([]);
});

test('selects the Arabic dual form', () => {
  expect(i18n.t('itemCount', { count: 2, lng: 'ar' })).toBe('صنفان');
});
