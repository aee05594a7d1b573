export default {
  en: {
    listTitle: 'Backups on this device',
    listHint:
      'Tillwell backs up once a day and keeps the last 7 days. You can go on selling meanwhile.',
    noBackups: 'There is no backup yet. The first one is made today.',
    backUpNow: 'Back up now',
    backingUp: 'Backing up',
    backupSaved: 'Backup saved',
    failed: 'The last backup failed. Free some storage on this device.',
    retry: 'Retry',
    reasons: {
      daily: 'Daily',
      manual: 'Made by you',
      safety: 'Before data was replaced',
    },
    copyTitle: 'Keep a copy somewhere else',
    copyHint:
      'If this device breaks or is lost, so are its backups. Put a copy on a drive or in cloud storage, and keep it private: it holds your customers and sales.',
    noCopy: 'No backup has left this device yet.',
    lastCopy: 'Last saved or shared: {time}',
    destinations: {save: 'Save file', share: 'Share'},
    writingFile: 'Writing the file',
    fileSaved: 'File saved',
    restoreTitle: 'Restore from a backup',
    restoreFromFile: 'Restore from a file',
    chooseHint:
      'Choose the backup that you saved or shared. Its name starts with “tillwell-backup”. Nothing changes until you confirm.',
    checkHint:
      'The whole backup is checked first. Nothing changes until you confirm.',
    checking: 'Checking the backup',
    shop: 'Shop',
    madeAt: 'Backup from',
    otherStore: 'This backup belongs to another shop.',
    restoreWarning:
      'All data on this device is replaced, including sales made after this backup, and the cart is emptied. The present data is backed up first.',
    replaceAll: 'Replace all data',
    restoring: 'Restoring. Keep the app open.',
    restored: 'The backup is restored. Sign in to continue.',
    exportAllTitle: 'Everything in one file',
    exportAllHint:
      'The whole shop as JSON. Tillwell can restore this file like a backup, so keep it private.',
    exportGroups: {
      importable: 'Lists',
      history: 'Sales, stock and shifts',
      setup: 'Setup and promotions',
    },
    exportHints: {
      importable:
        'CSV files that you can edit in a spreadsheet and import again. Stock is that of this location.',
      history: 'CSV files with every entry, from all locations.',
      setup: 'CSV files without PINs or passwords.',
    },
    tables: {
      stores: 'Shop settings',
      locations: 'Locations',
      users: 'Users',
      categories: 'Categories',
      products: 'Products',
      suppliers: 'Suppliers',
      customers: 'Customers',
      discounts: 'Discounts',
      promoCodes: 'Promo codes',
      giftCards: 'Gift cards',
      orders: 'Orders',
      orderLines: 'Order lines',
      settlements: 'When orders were paid',
      payments: 'Payments',
      refunds: 'Refunds',
      refundLines: 'Refunded lines',
      trashRecords: 'Orders in trash',
      stockMoves: 'Stock movements',
      giftCardEntries: 'Gift card history',
      noSaleEvents: 'No-sale events',
      shifts: 'Shifts',
      cashMovements: 'Cash paid in and out',
      shiftClosings: 'Shift closings',
      deliveries: 'Deliveries',
      deliveryLines: 'Delivery lines',
      stockCounts: 'Stock counts',
      stockCountLines: 'Stock count lines',
      reviewResolutions: 'Resolved reviews',
    },
    errors: {
      backupForeign: 'This file is not a Tillwell backup. Nothing was changed.',
      backupTooNew:
        'This backup was made by a newer Tillwell. Update the app, then try again. Nothing was changed.',
      backupIncomplete:
        'This backup is cut off. Copy the file again or choose another. Nothing was changed.',
      backupDamaged:
        'This backup is damaged or was edited. Choose another. Nothing was changed.',
      restoreOnClient:
        'This register takes its data from the server. Restore a backup there.',
      fileUnreadable:
        'The file could not be opened. Copy it to this device, then try again.',
      fileUnwritable:
        'The file could not be saved. Check that the device has free storage, then try again.',
    },
  },
  de: {
    listTitle: 'Sicherungen auf diesem Gerät',
    listHint:
      'Tillwell sichert einmal am Tag und behält die letzten 7 Tage. Sie können währenddessen weiter verkaufen.',
    noBackups: 'Es gibt noch keine Sicherung. Die erste wird heute erstellt.',
    backUpNow: 'Jetzt sichern',
    backingUp: 'Sicherung läuft',
    backupSaved: 'Sicherung gespeichert',
    failed: 'Die letzte Sicherung ist fehlgeschlagen. Geben Sie Speicher frei.',
    retry: 'Erneut',
    reasons: {
      daily: 'Täglich',
      manual: 'Von Ihnen erstellt',
      safety: 'Vor dem Ersetzen der Daten',
    },
    copyTitle: 'Eine Kopie woanders aufbewahren',
    copyHint:
      'Geht dieses Gerät kaputt oder verloren, sind auch seine Sicherungen weg. Legen Sie eine Kopie auf einem Laufwerk oder in der Cloud ab und halten Sie sie vertraulich: Sie enthält Ihre Kunden und Verkäufe.',
    noCopy: 'Noch keine Sicherung hat dieses Gerät verlassen.',
    lastCopy: 'Zuletzt gespeichert oder geteilt: {time}',
    destinations: {save: 'Datei speichern', share: 'Teilen'},
    writingFile: 'Datei wird erstellt',
    fileSaved: 'Datei gespeichert',
    restoreTitle: 'Aus Sicherung wiederherstellen',
    restoreFromFile: 'Aus Datei wiederherstellen',
    chooseHint:
      'Wählen Sie die Sicherung, die Sie gespeichert oder geteilt haben. Ihr Name beginnt mit „tillwell-backup“. Bis Sie bestätigen, ändert sich nichts.',
    checkHint:
      'Zuerst wird die ganze Sicherung geprüft. Bis Sie bestätigen, ändert sich nichts.',
    checking: 'Sicherung wird geprüft',
    shop: 'Geschäft',
    madeAt: 'Sicherung vom',
    otherStore: 'Diese Sicherung gehört zu einem anderen Geschäft.',
    restoreWarning:
      'Alle Daten auf diesem Gerät werden ersetzt, auch Verkäufe nach dieser Sicherung, und der Warenkorb wird geleert. Der jetzige Stand wird vorher gesichert.',
    replaceAll: 'Alle Daten ersetzen',
    restoring: 'Wiederherstellung läuft. Lassen Sie die App geöffnet.',
    restored: 'Die Sicherung ist wiederhergestellt. Melden Sie sich an.',
    exportAllTitle: 'Alles in einer Datei',
    exportAllHint:
      'Das ganze Geschäft als JSON. Tillwell kann diese Datei wie eine Sicherung wiederherstellen; halten Sie sie daher vertraulich.',
    exportGroups: {
      importable: 'Listen',
      history: 'Verkäufe, Bestand und Schichten',
      setup: 'Einrichtung und Aktionen',
    },
    exportHints: {
      importable:
        'CSV-Dateien, die Sie in einer Tabellenkalkulation bearbeiten und wieder importieren können. Der Bestand gilt für diesen Standort.',
      history: 'CSV-Dateien mit allen Einträgen aller Standorte.',
      setup: 'CSV-Dateien ohne PINs und Passwörter.',
    },
    tables: {
      stores: 'Geschäftseinstellungen',
      locations: 'Standorte',
      users: 'Benutzer',
      categories: 'Kategorien',
      products: 'Artikel',
      suppliers: 'Lieferanten',
      customers: 'Kunden',
      discounts: 'Rabatte',
      promoCodes: 'Aktionscodes',
      giftCards: 'Gutscheine',
      orders: 'Verkäufe',
      orderLines: 'Verkaufspositionen',
      settlements: 'Zahlungszeitpunkte',
      payments: 'Zahlungen',
      refunds: 'Erstattungen',
      refundLines: 'Erstattete Positionen',
      trashRecords: 'Verkäufe im Papierkorb',
      stockMoves: 'Lagerbewegungen',
      giftCardEntries: 'Gutscheinverlauf',
      noSaleEvents: 'Kassenöffnungen ohne Verkauf',
      shifts: 'Schichten',
      cashMovements: 'Einlagen und Entnahmen',
      shiftClosings: 'Kassenabschlüsse',
      deliveries: 'Lieferungen',
      deliveryLines: 'Lieferpositionen',
      stockCounts: 'Inventuren',
      stockCountLines: 'Inventurpositionen',
      reviewResolutions: 'Erledigte Prüffälle',
    },
    errors: {
      backupForeign:
        'Diese Datei ist keine Tillwell-Sicherung. Es wurde nichts geändert.',
      backupTooNew:
        'Diese Sicherung stammt von einem neueren Tillwell. Aktualisieren Sie die App und versuchen Sie es erneut. Es wurde nichts geändert.',
      backupIncomplete:
        'Diese Sicherung ist unvollständig. Kopieren Sie die Datei erneut oder wählen Sie eine andere. Es wurde nichts geändert.',
      backupDamaged:
        'Diese Sicherung ist beschädigt oder wurde bearbeitet. Wählen Sie eine andere. Es wurde nichts geändert.',
      restoreOnClient:
        'Diese Kasse erhält ihre Daten vom Server. Stellen Sie eine Sicherung dort wieder her.',
      fileUnreadable:
        'Die Datei konnte nicht geöffnet werden. Kopieren Sie sie auf dieses Gerät und versuchen Sie es erneut.',
      fileUnwritable:
        'Die Datei konnte nicht gespeichert werden. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
    },
  },
};
