/** Each language is named in itself, so it can be found from the other one. */
export const LANGUAGE_OPTIONS = [
  {value: 'en', label: 'English'},
  {value: 'de', label: 'Deutsch'},
];
