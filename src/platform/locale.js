export const locale = {
  getLanguage: () =>
    Intl.DateTimeFormat().resolvedOptions().locale.startsWith('de')
      ? 'de'
      : 'en',
};
