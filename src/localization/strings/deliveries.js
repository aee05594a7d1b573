export default {
  "en": {
    "title": "Deliveries",
    "tabs": {
      "reorder": "To order",
      "history": "Received"
    },
    "receiveGoods": "Receive goods",
    "receiveThese": "Receive these",
    "addToStock": "Add to stock",
    "received": "The delivery is in stock",
    "resumed": "Continuing your unfinished delivery",
    "supplier": "Supplier",
    "noSupplier": "No supplier",
    "reference": "Delivery note no.",
    "product": "Product",
    "code": "Code",
    "quantity": "Quantity",
    "quantityOf": "Quantity of {name}",
    "costOf": "Cost of one {name}",
    "totalCost": "Total cost",
    "estimatedCost": "Estimated cost",
    "stockAndLevel": "{stock} in stock · reorder at {reorderLevel}",
    "reorderTitle": "Order for {name}",
    "lowProductCount": {
      "one": "{count} product is low",
      "other": "{count} products are low"
    },
    "nothingToOrderTitle": "Nothing to order",
    "nothingToOrderMessage": "Give a product a reorder level, and it appears here when its stock falls to it.",
    "emptyTitle": "No deliveries yet",
    "emptyMessage": "When goods arrive, tap Receive goods.",
    "placeholderTitle": "Order and receive goods",
    "placeholderMessage": "Choose a supplier to see what to order, or a delivery to see what came.",
    "draftEmptyTitle": "Scan what arrived",
    "draftEmptyMessage": "Enter each quantity and what one unit cost. That becomes the product’s cost."
  },
  "de": {
    "title": "Lieferungen",
    "tabs": {
      "reorder": "Zu bestellen",
      "history": "Erhalten"
    },
    "receiveGoods": "Ware annehmen",
    "receiveThese": "Ware annehmen",
    "addToStock": "Einbuchen",
    "received": "Die Lieferung ist eingebucht",
    "resumed": "Ihre angefangene Lieferung geht weiter",
    "supplier": "Lieferant",
    "noSupplier": "Ohne Lieferant",
    "reference": "Lieferschein-Nr.",
    "product": "Artikel",
    "code": "Code",
    "quantity": "Menge",
    "quantityOf": "Menge von {name}",
    "costOf": "Einkaufspreis von {name}",
    "totalCost": "Einkaufswert",
    "estimatedCost": "Geschätzter Wert",
    "stockAndLevel": "{stock} auf Lager · Meldebestand {reorderLevel}",
    "reorderTitle": "Bestellung bei {name}",
    "lowProductCount": {
      "one": "{count} Artikel wird knapp",
      "other": "{count} Artikel werden knapp"
    },
    "nothingToOrderTitle": "Nichts zu bestellen",
    "nothingToOrderMessage": "Geben Sie einem Artikel einen Meldebestand. Er erscheint hier, sobald der Bestand darauf sinkt.",
    "emptyTitle": "Noch keine Lieferungen",
    "emptyMessage": "Wenn Ware eintrifft, tippen Sie auf „Ware annehmen“.",
    "placeholderTitle": "Ware bestellen und annehmen",
    "placeholderMessage": "Wählen Sie einen Lieferanten für die Bestellliste oder eine Lieferung für die Einzelheiten.",
    "draftEmptyTitle": "Scannen Sie die Ware",
    "draftEmptyMessage": "Geben Sie Menge und Stückpreis ein. Er wird zum Einkaufspreis des Artikels."
  }
};
