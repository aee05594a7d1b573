export default {
  en: {
    users: {
      add: 'Add user',
      newTitle: 'New user',
      newLabel: 'New user',
      editTitle: 'Edit user',
      search: 'Search users',
      emptyTitle: 'No users yet',
      emptyMessage: 'Give everyone who works at the register their own PIN.',
      you: 'You',
      role: 'Role',
      roleHints: {
        cashier: 'Sells, takes payments and adds customers.',
        manager:
          'Also refunds, deletes orders, manages products and stock, and reads reports.',
        owner:
          'May do everything, including users, discounts, settings and backups.',
      },
      pin: 'PIN',
      pinHint: '4 to 6 digits.',
      newPin: 'New PIN',
      newPinHint: 'Leave it empty to keep the current one.',
      pinConfirmation: 'Repeat the PIN',
    },
    locations: {
      add: 'Add location',
      newTitle: 'New location',
      newLabel: 'New location',
      editTitle: 'Edit location',
      search: 'Search locations',
      emptyTitle: 'No locations yet',
      emptyMessage: 'Each location has its own stock and sales.',
      current: 'This register',
      deviceLocation: 'This register is at',
      deviceLocationHint:
        'Its sales and stock changes count for this location.',
    },
  },
  de: {
    users: {
      add: 'Benutzer anlegen',
      newTitle: 'Neuer Benutzer',
      newLabel: 'Neu: Benutzer',
      editTitle: 'Benutzer bearbeiten',
      search: 'Benutzer suchen',
      emptyTitle: 'Noch keine Benutzer',
      emptyMessage:
        'Geben Sie allen, die an der Kasse arbeiten, eine eigene PIN.',
      you: 'Sie',
      role: 'Rolle',
      roleHints: {
        cashier: 'Verkauft, kassiert und legt Kunden an.',
        manager:
          'Darf außerdem erstatten, Verkäufe löschen, Artikel und Bestand pflegen und Berichte lesen.',
        owner:
          'Darf alles, auch Benutzer, Rabatte, Optionen und Sicherungen verwalten.',
      },
      pin: 'PIN',
      pinHint: '4 bis 6 Ziffern.',
      newPin: 'Neue PIN',
      newPinHint: 'Leer lassen, um die bisherige zu behalten.',
      pinConfirmation: 'PIN wiederholen',
    },
    locations: {
      add: 'Standort anlegen',
      newTitle: 'Neuer Standort',
      newLabel: 'Neu: Standort',
      editTitle: 'Standort bearbeiten',
      search: 'Standorte suchen',
      emptyTitle: 'Noch keine Standorte',
      emptyMessage: 'Jeder Standort hat eigenen Bestand und eigene Verkäufe.',
      current: 'Diese Kasse',
      deviceLocation: 'Diese Kasse steht in',
      deviceLocationHint:
        'Ihre Verkäufe und Bestandsänderungen zählen für diesen Standort.',
    },
  },
};
