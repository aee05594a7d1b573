export default {
  en: {
    code: 'Barcode or SKU',
    scan: 'Scan',
    find: 'Find product',
    whichProduct: 'Which product is it?',
    unknownCode: 'No product has the code {code}.',
    remove: 'Remove {name}',
    errors: {
      lineProductDeleted:
        '“{name}” has been deleted. Remove it from this list.',
      noProductLines: 'Add at least one product.',
      tooManyProductLines:
        'One list holds up to 2,000 products. Remove some, and enter them in a second list.',
    },
  },
  de: {
    code: 'Barcode oder Artikelnr.',
    scan: 'Scannen',
    find: 'Artikel suchen',
    whichProduct: 'Welcher Artikel ist es?',
    unknownCode: 'Kein Artikel hat den Code {code}.',
    remove: '{name} entfernen',
    errors: {
      lineProductDeleted:
        '„{name}“ wurde gelöscht. Entfernen Sie den Artikel aus dieser Liste.',
      noProductLines: 'Fügen Sie mindestens einen Artikel hinzu.',
      tooManyProductLines:
        'Eine Liste fasst bis zu 2.000 Artikel. Entfernen Sie einige und erfassen Sie sie in einer zweiten Liste.',
    },
  },
};
