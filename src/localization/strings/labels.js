export default {
  en: {
    title: 'Price labels',
    emptyTitle: 'Choose the products to label',
    emptyMessage:
      'Scan or find each product. One without a barcode gets its own when you print.',
    getsBarcode: 'Gets a new barcode',
    copiesOf: 'Labels for {name}',
    labelCount: 'Labels',
    usedLabels: 'Already used on the first sheet',
    sheet:
      '{paperSize} with {labelsPerSheet} labels of {width} × {height} mm. Print at 100%.',
    errors: {
      tooManyLabels: 'Print up to 1,000 labels at a time.',
      barcodeNotPrintable:
        'The barcode of “{name}” cannot be printed. Use up to 30 plain letters and digits.',
    },
  },
  de: {
    title: 'Preisetiketten',
    emptyTitle: 'Artikel für Etiketten wählen',
    emptyMessage:
      'Scannen oder suchen Sie die Artikel. Artikel ohne Barcode erhalten beim Drucken einen eigenen.',
    getsBarcode: 'Erhält einen neuen Barcode',
    copiesOf: 'Etiketten für {name}',
    labelCount: 'Etiketten',
    usedLabels: 'Auf dem ersten Bogen verbraucht',
    sheet:
      '{paperSize} mit {labelsPerSheet} Etiketten zu {width} × {height} mm. In Originalgröße drucken.',
    errors: {
      tooManyLabels: 'Drucken Sie höchstens 1.000 Etiketten auf einmal.',
      barcodeNotPrintable:
        'Der Barcode von „{name}“ lässt sich nicht drucken. Verwenden Sie bis zu 30 einfache Buchstaben und Ziffern.',
    },
  },
};
