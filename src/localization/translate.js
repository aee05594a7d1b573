import {LANGUAGES} from '@tillwell/core';
import LocalizedStrings from 'localized-strings';
import {FEATURE_STRINGS} from './strings';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

function collectStrings(language) {
  const strings = {errors: {}};
  for (const [feature, translations] of Object.entries(FEATURE_STRINGS)) {
    const {errors, ...texts} = translations[language];
    strings[feature] = texts;
    Object.assign(strings.errors, errors);
  }
  return strings;
}

export const STRINGS = Object.fromEntries(
  LANGUAGES.map(language => [language, collectStrings(language)]),
);

const localizedStrings = new LocalizedStrings(STRINGS, {
  customLanguageInterface: () => 'en',
  logsEnabled: false,
});

/** Fills `{name}` from `values`. An entry `{one, other}` is chosen by `values.count`. */
export function translate(language, key, values) {
  const entry = localizedStrings.getString(key, language) ?? key;
  const template =
    typeof entry === 'string'
      ? entry
      : entry[values.count === 1 ? 'one' : 'other'];
  // The library's formatString throws and catches an error in every call, which is slow.
  return values
    ? template.replace(PLACEHOLDER_PATTERN, (_, name) => values[name] ?? '')
    : template;
}
