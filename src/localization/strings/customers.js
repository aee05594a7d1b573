export default {
  en: {
    title: 'Customers',
    add: 'Add customer',
    newTitle: 'New customer',
    newLabel: 'New customer',
    editTitle: 'Edit customer',
    search: 'Name, email or phone',
    emptyTitle: 'No customers yet',
    emptyMessage:
      'Add a customer to email receipts, write invoices and see what they bought.',
    placeholderTitle: 'Choose a customer',
    placeholderMessage: 'Their contact details and orders appear here.',
    pickerTitle: 'Choose a customer',
    note: 'Note',
    addressHint: 'Printed on invoices.',
  },
  de: {
    title: 'Kunden',
    add: 'Kunde anlegen',
    newTitle: 'Neuer Kunde',
    newLabel: 'Neu: Kunde',
    editTitle: 'Kunde bearbeiten',
    search: 'Name, E-Mail, Tel.',
    emptyTitle: 'Noch keine Kunden',
    emptyMessage:
      'Legen Sie Kunden an, um Belege zu mailen, Rechnungen zu schreiben und ihre Einkäufe zu sehen.',
    placeholderTitle: 'Wählen Sie einen Kunden',
    placeholderMessage: 'Kontaktdaten und Einkäufe erscheinen hier.',
    pickerTitle: 'Kunde wählen',
    note: 'Notiz',
    addressHint: 'Steht auf Rechnungen.',
  },
};
