export default {
  en: {
    dateRange: 'Date range',
    firstDay: 'First day',
    lastDay: 'Last day',
    presets: {
      allDates: 'All dates',
      today: 'Today',
      yesterday: 'Yesterday',
      thisWeek: 'This week',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      thisYear: 'This year',
    },
    exportCsv: 'Export CSV',
    fileSaved: 'Saved as {name}',
    emailBody: 'Attached: {title}',
    pageNumber: 'Page {page} of {pageCount}',
    errors: {
      documentFailed:
        'The file could not be created. Check that the device has free storage, then try again.',
      tooManyRowsToPrint:
        'A printout holds up to {limit} rows. Choose a shorter range, or export the report as CSV.',
    },
  },
  de: {
    dateRange: 'Zeitraum',
    firstDay: 'Erster Tag',
    lastDay: 'Letzter Tag',
    presets: {
      allDates: 'Gesamter Zeitraum',
      today: 'Heute',
      yesterday: 'Gestern',
      thisWeek: 'Diese Woche',
      thisMonth: 'Dieser Monat',
      lastMonth: 'Letzter Monat',
      thisYear: 'Dieses Jahr',
    },
    exportCsv: 'CSV exportieren',
    fileSaved: 'Gespeichert als {name}',
    emailBody: 'Im Anhang: {title}',
    pageNumber: 'Seite {page} von {pageCount}',
    errors: {
      documentFailed:
        'Die Datei konnte nicht erstellt werden. Prüfen Sie den freien Speicher des Geräts und versuchen Sie es erneut.',
      tooManyRowsToPrint:
        'Ein Ausdruck fasst bis zu {limit} Zeilen. Wählen Sie einen kürzeren Zeitraum oder exportieren Sie den Bericht als CSV.',
    },
  },
};
