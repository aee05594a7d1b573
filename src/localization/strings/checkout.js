export default {
  en: {
    errors: {
      emptyCart: 'Add a product first.',
      tooManyLines: 'A sale holds up to 2,000 lines. Split it in two.',
      priceChanged:
        'The price of “{name}” has changed. Check the total and try again.',
      totalChanged: 'The total has changed. Check it and try again.',
      discountChanged:
        'A saved discount in this sale has changed. Choose it again.',
      discountNeedsApproval: 'A discount above {limit}% needs a manager’s PIN.',
      promoCodeNotValid: 'Code not valid',
      giftCardNotValid: 'No active gift card has this code.',
      giftCardBalanceTooLow:
        'Gift card {code} no longer covers this amount. Remove it and add it again.',
      tendersIncomplete: 'The payments do not cover the total yet.',
      tendersExceedTotal: 'The payments are more than the amount due.',
      invoiceNotOpen: 'This invoice is no longer open.',
      orderNotRefundable: 'Only a paid order can be refunded.',
      orderAlreadyTrashed: 'This order is already in the trash.',
      nothingToRefund: 'Choose at least one item.',
      refundExceedsQuantity: 'Only {count} of this item can still be refunded.',
    },
  },
  de: {
    errors: {
      emptyCart: 'Fügen Sie zuerst einen Artikel hinzu.',
      tooManyLines:
        'Ein Verkauf fasst bis zu 2.000 Positionen. Teilen Sie ihn auf.',
      priceChanged:
        'Der Preis von „{name}“ hat sich geändert. Prüfen Sie die Summe und versuchen Sie es erneut.',
      totalChanged:
        'Die Summe hat sich geändert. Prüfen Sie sie und versuchen Sie es erneut.',
      discountChanged:
        'Ein gespeicherter Rabatt in diesem Verkauf hat sich geändert. Wählen Sie ihn neu.',
      discountNeedsApproval:
        'Ein Rabatt über {limit} % braucht die PIN der Filialleitung.',
      promoCodeNotValid: 'Code ungültig',
      giftCardNotValid: 'Zu diesem Code gibt es keinen aktiven Gutschein.',
      giftCardBalanceTooLow:
        'Gutschein {code} deckt diesen Betrag nicht mehr. Entfernen Sie ihn und fügen Sie ihn neu hinzu.',
      tendersIncomplete: 'Die Zahlungen decken die Summe noch nicht.',
      tendersExceedTotal: 'Die Zahlungen übersteigen den offenen Betrag.',
      invoiceNotOpen: 'Diese Rechnung ist nicht mehr offen.',
      orderNotRefundable: 'Nur ein bezahlter Verkauf lässt sich erstatten.',
      orderAlreadyTrashed: 'Dieser Verkauf liegt bereits im Papierkorb.',
      nothingToRefund: 'Wählen Sie mindestens einen Artikel.',
      refundExceedsQuantity:
        'Von diesem Artikel lassen sich nur noch {count} erstatten.',
    },
  },
};
