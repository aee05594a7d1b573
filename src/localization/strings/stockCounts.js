export default {
  en: {
    title: 'Stock count',
    countStock: 'Count stock',
    emptyTitle: 'Check the shelves against the books',
    emptyMessage:
      'Count one shelf or the whole shop. The registers keep selling meanwhile.',
    sheetHint: 'Saved as you go',
    sheetEmptyTitle: 'Nothing here yet',
    sheetEmptyMessage:
      'Each scan counts one unit. You can also choose a category and type the numbers.',
    count: 'Count',
    countOf: 'Count of {name}',
    counted: 'Counted',
    productsCounted: 'Products counted',
    productCount: {
      one: '{count} product',
      other: '{count} products',
    },
    review: 'See differences',
    differences: 'Differences',
    reviewHint:
      'Sales since you counted are allowed for. Uncounted products stay as they are.',
    countedOfExpected:
      'Counted {countedQuantity} · expected {expectedQuantity}',
    matches: 'Matches',
    missing: '{count} missing',
    extra: '{count} extra',
    differenceValue: 'Difference at cost',
    apply: 'Update stock',
    applied: 'The stock is updated',
  },
  de: {
    title: 'Inventur',
    countStock: 'Bestand zählen',
    emptyTitle: 'Regale und Bücher abgleichen',
    emptyMessage:
      'Zählen Sie ein Regal oder das ganze Geschäft. Die Kassen verkaufen währenddessen weiter.',
    sheetHint: 'Wird laufend gespeichert',
    sheetEmptyTitle: 'Hier steht noch nichts',
    sheetEmptyMessage:
      'Jeder Scan zählt ein Stück. Sie können auch eine Kategorie wählen und die Mengen eintippen.',
    count: 'Anzahl',
    countOf: 'Anzahl von {name}',
    counted: 'Gezählt',
    productsCounted: 'Gezählte Artikel',
    productCount: {
      one: '{count} Artikel',
      other: '{count} Artikel',
    },
    review: 'Abweichungen',
    differences: 'Abweichungen',
    reviewHint:
      'Verkäufe seit der Zählung sind berücksichtigt. Nicht gezählte Artikel bleiben unverändert.',
    countedOfExpected: 'Gezählt {countedQuantity} · Soll {expectedQuantity}',
    matches: 'Stimmt',
    missing: '{count} zu wenig',
    extra: '{count} zu viel',
    differenceValue: 'Differenz zum Einkaufspreis',
    apply: 'Bestand buchen',
    applied: 'Der Bestand ist gebucht',
  },
};
