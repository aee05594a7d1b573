export default {
  en: {
    importFile: 'Import from a file',
    address: 'Address',
    phone: 'Phone',
    contactDetails: 'Contact details',
    noContactDetails: 'No contact details yet.',
    archive: 'Archive',
    archiveTitle: 'Archive “{name}”?',
    archiveMessage:
      'This entry is in use, so it is archived, not deleted. Its history stays, it can no longer be chosen, and you can restore it under Archived.',
    deleteTitle: 'Delete “{name}”?',
    deleteMessage: 'Nothing uses this entry, so it is deleted for good.',
    archivedToast: '“{name}” archived',
    deletedToast: '“{name}” deleted',
    restoredToast: '“{name}” restored',
    archivedNotice: 'This entry is archived and cannot be chosen.',
    emptyArchiveTitle: 'Nothing is archived',
    emptyArchiveMessage:
      'If you delete something that is in use, it is kept here and can be restored.',
    missingTitle: 'This entry was deleted',
    scan: 'Scan',
    new: 'New',
    kinds: {
      products: 'Product',
      customers: 'Customer',
      suppliers: 'Supplier',
      discounts: 'Discount',
      promoCodes: 'Promo code',
    },
  },
  de: {
    importFile: 'Aus Datei importieren',
    address: 'Adresse',
    phone: 'Telefon',
    contactDetails: 'Kontaktdaten',
    noContactDetails: 'Noch keine Kontaktdaten.',
    archive: 'Archivieren',
    archiveTitle: '„{name}“ archivieren?',
    archiveMessage:
      'Dieser Eintrag wird verwendet und daher archiviert statt gelöscht. Sein Verlauf bleibt erhalten, er lässt sich nicht mehr auswählen, und Sie können ihn unter „Archiviert“ wiederherstellen.',
    deleteTitle: '„{name}“ löschen?',
    deleteMessage:
      'Dieser Eintrag wird nirgends verwendet und daher endgültig gelöscht.',
    archivedToast: '„{name}“ archiviert',
    deletedToast: '„{name}“ gelöscht',
    restoredToast: '„{name}“ wiederhergestellt',
    archivedNotice:
      'Dieser Eintrag ist archiviert und lässt sich nicht auswählen.',
    emptyArchiveTitle: 'Nichts archiviert',
    emptyArchiveMessage:
      'Wenn Sie etwas löschen, das verwendet wird, bleibt es hier und lässt sich wiederherstellen.',
    missingTitle: 'Dieser Eintrag wurde gelöscht',
    scan: 'Scannen',
    new: 'Neu',
    kinds: {
      products: 'Artikel',
      customers: 'Kunde',
      suppliers: 'Lieferant',
      discounts: 'Rabatt',
      promoCodes: 'Aktionscode',
    },
  },
};
