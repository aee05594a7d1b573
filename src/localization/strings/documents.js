export default {
  en: {
    exportCsv: 'Export CSV',
    fileSaved: 'Saved as {name}',
    emailBody: 'Attached: {title}',
    pageNumber: 'Page {page} of {pageCount}',
    noPrinterTitle: 'No printer is available for this PDF',
    noPrinterMessage:
      'Tillwell prints directly only on receipt printers. Share the PDF, then choose Print or your printer’s app.',
    errors: {
      documentFailed:
        'The file could not be created. Check that the device has free storage, then try again.',
      tooManyRowsToPrint:
        'A printout holds up to {limit} rows. Export a longer list as CSV under Reports, or choose a shorter range.',
    },
  },
  de: {
    exportCsv: 'CSV exportieren',
    fileSaved: 'Gespeichert als {name}',
    emailBody: 'Im Anhang: {title}',
    pageNumber: 'Seite {page} von {pageCount}',
    noPrinterTitle: 'Kein Drucker für dieses PDF',
    noPrinterMessage:
      'Tillwell druckt nur auf Bondruckern direkt. Teilen Sie das PDF und wählen Sie dann „Drucken“ oder die App Ihres Druckers.',
    errors: {
      documentFailed:
        'Die Datei konnte nicht erstellt werden. Prüfen Sie den freien Speicher des Geräts und versuchen Sie es erneut.',
      tooManyRowsToPrint:
        'Ein Ausdruck fasst bis zu {limit} Zeilen. Exportieren Sie längere Listen unter „Berichte“ als CSV oder wählen Sie einen kürzeren Zeitraum.',
    },
  },
};
