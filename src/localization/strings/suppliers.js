export default {
  en: {
    title: 'Suppliers',
    add: 'Add supplier',
    newTitle: 'New supplier',
    newLabel: 'New supplier',
    editTitle: 'Edit supplier',
    search: 'Search suppliers',
    emptyTitle: 'No suppliers yet',
    emptyMessage:
      'Add who you buy from, and get a reorder list for each of them.',
    placeholderTitle: 'Choose a supplier',
    placeholderMessage: 'Their contact details and products appear here.',
    contact: 'Contact person',
    products: 'Products',
    noProducts:
      'No product has this supplier yet. Choose the supplier in a product’s form.',
  },
  de: {
    title: 'Lieferanten',
    add: 'Lieferant anlegen',
    newTitle: 'Neuer Lieferant',
    newLabel: 'Neu: Lieferant',
    editTitle: 'Lieferant bearbeiten',
    search: 'Lieferanten suchen',
    emptyTitle: 'Noch keine Lieferanten',
    emptyMessage:
      'Tragen Sie ein, bei wem Sie einkaufen, und erhalten Sie für jeden eine Bestellliste.',
    placeholderTitle: 'Wählen Sie einen Lieferanten',
    placeholderMessage: 'Kontaktdaten und Artikel erscheinen hier.',
    contact: 'Ansprechpartner',
    products: 'Artikel',
    noProducts:
      'Noch kein Artikel hat diesen Lieferanten. Wählen Sie ihn im Formular eines Artikels.',
  },
};
