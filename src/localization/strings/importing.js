export default {
  en: {
    intro:
      'Use the export of Square, Loyverse, Shopify, WooCommerce, Odoo or opensourcepos as it is, or fill in a template. You see a preview before anything changes.',
    kinds: {
      products: 'Products',
      customers: 'Customers',
      suppliers: 'Suppliers',
    },
    hints: {
      products:
        'Prices, barcodes and stock. Products that you already have are found by SKU, barcode or name, and updated.',
      customers:
        'Names and contact details. Customers that you already have are found by email, phone or name, and updated.',
      suppliers:
        'Names and contact details. Suppliers that you already have are found by name, and updated.',
    },
    titles: {
      products: 'Import products',
      customers: 'Import customers',
      suppliers: 'Import suppliers',
    },
    chooseFile: 'Choose file',
    chooseFileFor: 'Choose file: {kind}',
    saveTemplate: 'Save template',
    saveTemplateFor: 'Save template: {kind}',
    newRows: 'New',
    updatedRows: 'Updated',
    unchangedRows: 'Unchanged',
    skippedRows: 'Skipped',
    tabsLabel: 'Parts of the preview',
    sampleTab: 'First rows',
    columnsTab: 'Columns',
    errorsTab: 'Skipped rows',
    columnsHint:
      'Choose the column of your file for each field. What is not imported stays as it is.',
    noColumn: 'Not imported',
    unnamedColumn: 'Column {number}',
    noSampleRows: 'No row of this file can be imported.',
    import: 'Import',
    noPrice: 'No price in file',
    askedPrice: 'Asked at register',
    stockCount: '{value} in stock',
    lineNumber: 'Line {lineNumber}',
    importRows: {one: 'Import {value} row', other: 'Import {value} rows'},
    nothingToImport: 'Nothing to import',
    importing: 'Importing. Keep the app open.',
    continueInBackground: 'Continue in background',
    showResult: 'Show',
    finished: 'The import is complete.',
    finishedWithErrors:
      'The import is complete. Correct the skipped rows and import the file again: nothing is added twice.',
    fields: {
      id: 'Tillwell ID',
      name: 'Name',
      sku: 'SKU',
      barcode: 'Barcode',
      category: 'Category',
      supplier: 'Supplier',
      price: 'Price',
      locationPrice: 'Price at this location',
      cost: 'Cost',
      stock: 'Stock',
      reorderLevel: 'Reorder level',
      taxable: 'Taxable',
      taxRate: 'Tax rate',
      secondTaxRate: 'Second tax rate',
      archived: 'Archived',
      handle: 'Product handle',
      parent: 'Parent product',
      sourceId: 'ID in the old system',
      type: 'Row type',
      variation: 'Variation',
      option1: 'Option 1',
      option2: 'Option 2',
      option3: 'Option 3',
      email: 'Email',
      phone: 'Phone',
      address: 'Address',
      note: 'Note',
      contact: 'Contact',
      firstName: 'First name',
      lastName: 'Last name',
      company: 'Company',
      address2: 'Address line 2',
      postalCode: 'Postal code',
      city: 'City',
      region: 'State',
      country: 'Country',
    },
    rowErrors: {
      brokenQuote:
        'A quotation mark is not closed, or stands in the wrong place.',
      tooManyCells:
        'This row has more cells than the header. Put text or numbers that contain a comma in quotation marks.',
      tooFewCells: 'This row ends before its price.',
      missingName: 'The name is missing.',
      totalRow:
        '“{value}” looks like a total. If it is a product, give it an SKU.',
      repeatedRow: '{field}: the same as in line {firstLineNumber}.',
      unknownCode: 'No product has this code, and a new product needs a name.',
      damagedCode:
        '{field}: a spreadsheet shortened it to “{value}”, so digits are lost. Format the column as text and enter it again.',
      notNumber: '{field}: “{value}” is not a number.',
      notInteger: '{field}: “{value}” is not a whole number.',
      tooManyDecimals: '{field}: “{value}” has too many decimals.',
      ambiguousNumber:
        '{field}: “{value}” could mean thousands or decimals. Write it without a thousands separator.',
      outOfRange: '{field}: “{value}” is negative or too large.',
      notBoolean: '{field}: “{value}” is neither yes nor no.',
      tooLong: '{field}: this is too long.',
      invalidEmail: '{field}: “{value}” is not an email address.',
      invalidCharacter:
        '{field}: “{value}” holds a damaged character. Correct it and save the file as CSV UTF-8.',
    },
    errors: {
      importFileTooLarge:
        'This file is larger than 50 MB. Split it into smaller files.',
      importTooManyRows:
        'This file has more than 200,000 rows. Split it into smaller files.',
      importNotCsv:
        'This is not a CSV file. In your spreadsheet, choose Save as, then CSV.',
      importEmpty: 'This file has no rows below its header.',
      importNoNameColumn:
        'No column is matched to the name. Choose the column that holds it.',
      importInterrupted:
        'The import stopped after {savedCount} rows, which are saved. Check that the device has free storage, then import again: nothing is added twice.',
    },
  },
  de: {
    intro:
      'Verwenden Sie den Export von Square, Loyverse, Shopify, WooCommerce, Odoo oder opensourcepos unverändert, oder füllen Sie eine Vorlage aus. Vor jeder Änderung sehen Sie eine Vorschau.',
    kinds: {products: 'Artikel', customers: 'Kunden', suppliers: 'Lieferanten'},
    hints: {
      products:
        'Preise, Barcodes und Bestand. Vorhandene Artikel werden an Artikelnummer, Barcode oder Name erkannt und aktualisiert.',
      customers:
        'Namen und Kontaktdaten. Vorhandene Kunden werden an E-Mail, Telefon oder Name erkannt und aktualisiert.',
      suppliers:
        'Namen und Kontaktdaten. Vorhandene Lieferanten werden am Namen erkannt und aktualisiert.',
    },
    titles: {
      products: 'Artikel importieren',
      customers: 'Kunden importieren',
      suppliers: 'Lieferanten importieren',
    },
    chooseFile: 'Datei wählen',
    chooseFileFor: 'Datei wählen: {kind}',
    saveTemplate: 'Vorlage speichern',
    saveTemplateFor: 'Vorlage speichern: {kind}',
    newRows: 'Neu',
    updatedRows: 'Aktualisiert',
    unchangedRows: 'Unverändert',
    skippedRows: 'Übersprungen',
    tabsLabel: 'Teile der Vorschau',
    sampleTab: 'Vorschau',
    columnsTab: 'Spalten',
    errorsTab: 'Fehler',
    columnsHint:
      'Wählen Sie für jedes Feld die Spalte Ihrer Datei. Was nicht importiert wird, bleibt unverändert.',
    noColumn: 'Nicht importieren',
    unnamedColumn: 'Spalte {number}',
    noSampleRows: 'Keine Zeile dieser Datei kann importiert werden.',
    import: 'Importieren',
    noPrice: 'Kein Preis in Datei',
    askedPrice: 'Eingabe an der Kasse',
    stockCount: '{value} auf Lager',
    lineNumber: 'Zeile {lineNumber}',
    importRows: {
      one: '{value} Zeile importieren',
      other: '{value} Zeilen importieren',
    },
    nothingToImport: 'Nichts zu importieren',
    importing: 'Import läuft. Lassen Sie die App geöffnet.',
    continueInBackground: 'Im Hintergrund fortsetzen',
    showResult: 'Anzeigen',
    finished: 'Der Import ist abgeschlossen.',
    finishedWithErrors:
      'Der Import ist abgeschlossen. Korrigieren Sie die übersprungenen Zeilen und importieren Sie die Datei erneut: Nichts wird doppelt angelegt.',
    fields: {
      id: 'Tillwell-ID',
      name: 'Name',
      sku: 'Artikelnummer',
      barcode: 'Barcode',
      category: 'Kategorie',
      supplier: 'Lieferant',
      price: 'Preis',
      locationPrice: 'Preis an diesem Standort',
      cost: 'Einkaufspreis',
      stock: 'Bestand',
      reorderLevel: 'Meldebestand',
      taxable: 'Steuerpflichtig',
      taxRate: 'Steuersatz',
      secondTaxRate: 'Zweiter Steuersatz',
      archived: 'Archiviert',
      handle: 'Artikelkennung (Handle)',
      parent: 'Hauptartikel',
      sourceId: 'ID im alten System',
      type: 'Zeilentyp',
      variation: 'Variante',
      option1: 'Option 1',
      option2: 'Option 2',
      option3: 'Option 3',
      email: 'E-Mail',
      phone: 'Telefon',
      address: 'Adresse',
      note: 'Notiz',
      contact: 'Ansprechpartner',
      firstName: 'Vorname',
      lastName: 'Nachname',
      company: 'Firma',
      address2: 'Adresszusatz',
      postalCode: 'Postleitzahl',
      city: 'Ort',
      region: 'Bundesland',
      country: 'Land',
    },
    rowErrors: {
      brokenQuote:
        'Ein Anführungszeichen ist nicht geschlossen oder steht an der falschen Stelle.',
      tooManyCells:
        'Diese Zeile hat mehr Zellen als die Kopfzeile. Setzen Sie Text oder Zahlen mit Komma in Anführungszeichen.',
      tooFewCells: 'Diese Zeile endet vor dem Preis.',
      missingName: 'Der Name fehlt.',
      totalRow:
        '„{value}“ sieht nach einer Summe aus. Falls es ein Artikel ist, geben Sie ihm eine Artikelnummer.',
      repeatedRow: '{field}: steht bereits in Zeile {firstLineNumber}.',
      unknownCode:
        'Kein Artikel hat diesen Code, und ein neuer Artikel braucht einen Namen.',
      damagedCode:
        '{field}: Die Tabellenkalkulation hat den Wert zu „{value}“ gekürzt, es fehlen Ziffern. Formatieren Sie die Spalte als Text und geben Sie ihn neu ein.',
      notNumber: '{field}: „{value}“ ist keine Zahl.',
      notInteger: '{field}: „{value}“ ist keine ganze Zahl.',
      tooManyDecimals: '{field}: „{value}“ hat zu viele Nachkommastellen.',
      ambiguousNumber:
        '{field}: „{value}“ kann Tausender oder Nachkommastellen bedeuten. Schreiben Sie die Zahl ohne Tausendertrennzeichen.',
      outOfRange: '{field}: „{value}“ ist negativ oder zu groß.',
      notBoolean: '{field}: „{value}“ ist weder Ja noch Nein.',
      tooLong: '{field}: Der Text ist zu lang.',
      invalidEmail: '{field}: „{value}“ ist keine E-Mail-Adresse.',
      invalidCharacter:
        '{field}: „{value}“ enthält ein beschädigtes Zeichen. Korrigieren Sie es und speichern Sie die Datei als CSV UTF-8.',
    },
    errors: {
      importFileTooLarge:
        'Diese Datei ist größer als 50 MB. Teilen Sie sie in kleinere Dateien auf.',
      importTooManyRows:
        'Diese Datei hat mehr als 200.000 Zeilen. Teilen Sie sie in kleinere Dateien auf.',
      importNotCsv:
        'Das ist keine CSV-Datei. Wählen Sie in Ihrer Tabellenkalkulation „Speichern unter“ und dann CSV.',
      importEmpty: 'Diese Datei hat keine Zeilen unter der Kopfzeile.',
      importNoNameColumn:
        'Dem Namen ist keine Spalte zugeordnet. Wählen Sie die Spalte, in der er steht.',
      importInterrupted:
        'Der Import wurde nach {savedCount} Zeilen abgebrochen; diese sind gespeichert. Prüfen Sie den freien Speicher und importieren Sie erneut: Nichts wird doppelt angelegt.',
    },
  },
};
