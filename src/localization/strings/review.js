export default {
  en: {
    title: 'Needs review',
    emptyTitle: 'Nothing to review',
    emptyMessage:
      'When two registers disagree, such as an invoice that both took payment for, it is listed here.',
    approve: 'Approve',
    resolve: 'Mark as resolved',
    resolveMessage:
      'The entry leaves this list on every register. Orders, payments and stock stay as they are.',
    note: 'What was done',
    openOrder: 'Open order',
    titles: {
      blocked: '{action} needs approval',
      blockedElsewhere: '{action} waits on another register',
      orderWaiting: '{action} is waiting',
      rejected: '{action} was refused',
      lastOwner: 'Change to the last owner was undone',
      currencyLocked: 'Change of currency was undone',
      orderTrashedConcurrently:
        'Order {label} was deleted while another register changed it',
      orderOverpaid: 'Order {label} was paid more than once',
      orderOverRefunded: 'Order {label} was refunded too much',
      giftCardOverdrawn: 'Gift card {label} is overdrawn',
      giftCardIssuedTwice: 'Gift card {label} was issued twice',
      promoCodeOverused: 'Promo code {label} was used too often',
      futureOrder: 'Order {label} is dated in the future',
    },
    advice: {
      blocked:
        'It is saved on this register. It reaches the others when its author signs in again with the server in reach, or when you approve it.',
      blockedElsewhere:
        'It is not in the shop’s books yet. Its author must sign in on that register, or a manager must approve it there.',
      orderWaiting:
        'It is sent as soon as the earlier change to this order is approved.',
      rejected:
        'The server found it faulty and keeps it outside the books, so only the register that made it counts it. Enter it again on another register if it is still needed.',
      lastOwner:
        'The shop would have been left without an owner. Make someone else an owner first.',
      currencyLocked:
        'Another register had already taken money, so the shop keeps its currency and the settings saved with it. Check the sales made here since the change.',
      orderTrashedConcurrently:
        'The other register took payment for it, refunded it or deleted it too before they had synced. It counts in no report. The amount shown was paid and not refunded: check the drawers, and ring the sale up again if the customer kept the goods.',
      orderOverpaid:
        'Two registers took payment before they had synced. Both payments are recorded, and the stock counts once. Give the amount shown back to the customer.',
      orderOverRefunded:
        'Two registers refunded the same items before they had synced. Both refunds are recorded, and the stock counts once. The amount shown is the excess.',
      giftCardOverdrawn:
        'Two registers spent the same balance before they had synced. Ask the customer for the amount shown and top up the card, or write it off.',
      giftCardIssuedTwice:
        'Two registers issued the same code before they had synced. The card holds both amounts.',
      promoCodeOverused:
        'Registers accepted it past its limit before they had synced. The orders keep their discount.',
      futureOrder:
        'A register’s clock is probably wrong. Check the date and time on each device. Reports show the order on the day that it is dated.',
    },
    actions: {
      sale: 'Sale',
      invoice: 'Invoice',
      invoicePayment: 'Invoice payment',
      noSale: 'No sale',
      parkedSale: 'Parked sale',
      refund: 'Refund',
      exchange: 'Exchange',
      trash: 'Deleted order',
      shiftOpening: 'Shift opening',
      cashMovement: 'Cash in or out',
      shiftClosing: 'Shift closing',
      newCustomer: 'New customer',
      customer: 'Customer change',
      product: 'Product change',
      category: 'Category change',
      delivery: 'Delivery',
      stockCount: 'Stock count',
      reviewResolution: 'Resolved review',
      setup: 'Shop setup',
      store: 'Settings change',
      user: 'User change',
      location: 'Location change',
      supplier: 'Supplier change',
      discount: 'Discount change',
      promoCode: 'Promo code change',
      giftCard: 'Gift card change',
      import: 'Imported row',
      correction: 'Stock correction',
      unknown: 'Unknown change',
    },
  },
  de: {
    title: 'Zu prüfen',
    emptyTitle: 'Nichts zu prüfen',
    emptyMessage:
      'Wenn sich zwei Kassen widersprechen, etwa bei einer an beiden bezahlten Rechnung, steht es hier.',
    approve: 'Freigeben',
    resolve: 'Als erledigt markieren',
    resolveMessage:
      'Der Eintrag verschwindet auf allen Kassen aus dieser Liste. Verkäufe, Zahlungen und Bestand bleiben unverändert.',
    note: 'Was wurde getan',
    openOrder: 'Verkauf öffnen',
    titles: {
      blocked: '{action} braucht eine Freigabe',
      blockedElsewhere: '{action} wartet auf einer anderen Kasse',
      orderWaiting: '{action} wartet',
      rejected: '{action} wurde abgelehnt',
      lastOwner: 'Änderung am letzten Inhaber wurde zurückgenommen',
      currencyLocked: 'Wechsel der Währung wurde zurückgenommen',
      orderTrashedConcurrently:
        'Verkauf {label} wurde gelöscht, während eine andere Kasse ihn änderte',
      orderOverpaid: 'Verkauf {label} wurde mehrfach bezahlt',
      orderOverRefunded: 'Für Verkauf {label} wurde zu viel erstattet',
      giftCardOverdrawn: 'Gutschein {label} ist überzogen',
      giftCardIssuedTwice: 'Gutschein {label} wurde doppelt ausgegeben',
      promoCodeOverused: 'Aktionscode {label} wurde zu oft eingelöst',
      futureOrder: 'Verkauf {label} liegt in der Zukunft',
    },
    advice: {
      blocked:
        'Der Vorgang ist auf dieser Kasse gespeichert. Er erreicht die anderen, wenn sich die Person bei erreichbarem Server neu anmeldet oder wenn Sie ihn freigeben.',
      blockedElsewhere:
        'Der Vorgang steht noch nicht in den Büchern. Die Person muss sich an jener Kasse anmelden, oder die Filialleitung gibt ihn dort frei.',
      orderWaiting:
        'Der Vorgang wird gesendet, sobald die frühere Änderung an diesem Verkauf freigegeben ist.',
      rejected:
        'Der Server hält den Vorgang für fehlerhaft und verwahrt ihn außerhalb der Bücher. Er zählt nur auf der Kasse, die ihn erfasst hat. Erfassen Sie ihn bei Bedarf an einer anderen Kasse neu.',
      lastOwner:
        'Das Geschäft hätte sonst keinen Inhaber mehr. Machen Sie zuerst jemand anderen zum Inhaber.',
      currencyLocked:
        'Eine andere Kasse hatte schon kassiert, daher bleiben die Währung und die damit gespeicherten Einstellungen wie zuvor. Prüfen Sie die Verkäufe dieser Kasse seit dem Wechsel.',
      orderTrashedConcurrently:
        'Die andere Kasse hat ihn vor dem Abgleich kassiert, erstattet oder ebenfalls gelöscht. Er zählt in keinem Bericht. Der angezeigte Betrag wurde bezahlt und nicht erstattet: Prüfen Sie die Kassenbestände, und erfassen Sie den Verkauf neu, wenn die Ware verkauft bleibt.',
      orderOverpaid:
        'Zwei Kassen haben vor dem Abgleich kassiert. Beide Zahlungen sind gebucht, der Bestand zählt einmal. Geben Sie den angezeigten Betrag zurück.',
      orderOverRefunded:
        'Zwei Kassen haben vor dem Abgleich dieselben Artikel erstattet. Beide Erstattungen sind gebucht, der Bestand zählt einmal. Angezeigt wird der Mehrbetrag.',
      giftCardOverdrawn:
        'Zwei Kassen haben vor dem Abgleich dasselbe Guthaben eingelöst. Fordern Sie den angezeigten Betrag nach und laden Sie den Gutschein auf, oder schreiben Sie ihn ab.',
      giftCardIssuedTwice:
        'Zwei Kassen haben vor dem Abgleich denselben Code ausgegeben. Der Gutschein enthält beide Beträge.',
      promoCodeOverused:
        'Die Kassen haben ihn vor dem Abgleich über sein Limit hinaus angenommen. Die Verkäufe behalten ihren Rabatt.',
      futureOrder:
        'Vermutlich geht die Uhr einer Kasse falsch. Prüfen Sie Datum und Uhrzeit auf jedem Gerät. Berichte zeigen den Verkauf an seinem eingetragenen Tag.',
    },
    actions: {
      sale: 'Verkauf',
      invoice: 'Rechnung',
      invoicePayment: 'Rechnungszahlung',
      noSale: 'Kassenöffnung',
      parkedSale: 'Geparkter Verkauf',
      refund: 'Erstattung',
      exchange: 'Umtausch',
      trash: 'Gelöschter Verkauf',
      shiftOpening: 'Schichtbeginn',
      cashMovement: 'Ein- oder Auszahlung',
      shiftClosing: 'Schichtabschluss',
      newCustomer: 'Neuer Kunde',
      customer: 'Kundenänderung',
      product: 'Artikeländerung',
      category: 'Kategorieänderung',
      delivery: 'Lieferung',
      stockCount: 'Inventur',
      reviewResolution: 'Erledigte Prüfung',
      setup: 'Einrichtung',
      store: 'Geänderte Einstellung',
      user: 'Benutzeränderung',
      location: 'Standortänderung',
      supplier: 'Lieferantenänderung',
      discount: 'Rabattänderung',
      promoCode: 'Geänderter Aktionscode',
      giftCard: 'Gutscheinänderung',
      import: 'Importierte Zeile',
      correction: 'Bestandskorrektur',
      unknown: 'Unbekannte Änderung',
    },
  },
};
