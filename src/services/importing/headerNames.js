/*
 * The header names of each field, by kind of import, best first and separated
 * by `|`. The first is Tillwell's own; the others are German, or come from
 * Square, Loyverse, Shopify, WooCommerce, Odoo and opensourcepos. Case, accents
 * and punctuation do not count. Any name may be followed by a location or unit
 * in brackets, and `*` stands for a location without them.
 */

const EMAIL =
  'Email|Email Address|Mail|E-Mail-Adresse|Billing Email|user_email';
const PHONE =
  'Phone|Phone Number|Telephone|Tel|Telefon|Telefonnummer|Billing Phone|Default Address Phone|Mobile|Mobil|Handy';
const RECORD_HEADERS = {archived: 'Archived|Archiviert', id: 'Tillwell ID'};

function createOptionHeader(number) {
  return `Option ${number} Value|Option Value ${number}|Attribute ${number} value(s)|Attribut ${number} Wert(e)`;
}

/** The fields that Tillwell stores, in the order of its own exports. */
export const STORED_FIELD_HEADERS = {
  products: {
    name: 'Name|Item Name|Product Name|Title|Artikelname|Produktname|Artikelbezeichnung|Bezeichnung|Titel|Product|Item|Artikel|Produkt|Display Name|Description|Beschreibung',
    sku: 'SKU|Variant SKU|Internal Reference|default_code|Artikelnummer|Artikel-Nr.|Art.-Nr.|Interne Referenz|Item Code|Product Code|Stock Code',
    barcode:
      'Barcode|Variant Barcode|EAN|GTIN|UPC|EAN-13|EAN-Code|UPC/EAN/ISBN|GTIN, UPC, EAN, or ISBN|GTIN, UPC, EAN oder ISBN|Strichcode|item_number',
    category:
      'Category|Reporting Category|Category Name|Kategorie|Warengruppe|Product Type|Categories|Kategorien|Product Category|Produktkategorie|categ_id',
    supplier:
      'Supplier|Supplier Name|Default Vendor Name|Vendor|Lieferant|Vendors/Vendor|seller_ids/partner_id',
    price:
      'Price|Variant Price|Regular Price|Unit Price|Sales Price|list_price|lst_price|Retail Price|Selling Price|Default Price|Preis|Verkaufspreis|Regulärer Preis|VK|VK-Preis|Bruttopreis|Einzelpreis|Sale Price|Price *|Preis *',
    cost: 'Cost|Cost Price|Cost per Item|Default Unit Cost|Unit Cost|Purchase Cost|Purchase Price|standard_price|Cost of Goods|Einkaufspreis|EK|EK-Preis|Kosten',
    stock:
      'Stock|In Stock|Variant Inventory Qty|Inventory Quantity|Quantity On Hand|qty_available|Current Quantity *|Stock Quantity|Quantity|Qty|On Hand|Bestand|Lagerbestand|Lager|Vorrätige Menge|Menge|location_*',
    reorderLevel:
      'Reorder level|Low Stock|Low Stock Amount|Stock Alert Count *|Reorder Point|Meldebestand|Mindestbestand|Geringer Lagerbestand',
    taxable:
      'Taxable|Variant Taxable|Charge Tax|Tax Status|Steuerpflichtig|Steuerstatus',
    taxRate:
      'Tax rate|Tax 1 Percent|VAT Rate|Steuersatz|MwSt-Satz|MwSt|USt-Satz',
    ...RECORD_HEADERS,
  },
  customers: {
    name: 'Name|Customer Name|Full Name|Customer|Display Name|complete_name|Kundenname|Kunde',
    email: EMAIL,
    phone: PHONE,
    address:
      'Address|Address 1|Street Address 1|Default Address Address1|Billing Address 1|Street|Adresse|Anschrift|Straße',
    note: 'Note|Notes|Memo|Comments|Comment|Notiz|Notizen|Bemerkung',
    ...RECORD_HEADERS,
  },
  suppliers: {
    name: 'Name|Supplier Name|Supplier|Vendor Name|Vendor|Company Name|Company|Display Name|complete_name|Lieferant|Lieferantenname|Firma',
    contact: 'Contact|Contact Name|Contact Person|Ansprechpartner|Kontakt',
    email: EMAIL,
    phone: PHONE,
    ...RECORD_HEADERS,
  },
};

const PERSON_HEADERS = {
  firstName: 'First Name|Billing First Name|Given Name|Vorname',
  lastName: 'Last Name|Billing Last Name|Surname|Family Name|Nachname',
};

/** The fields of other systems that contribute to a stored field. */
export const PARTIAL_FIELD_HEADERS = {
  products: {
    handle: 'Handle|URL Handle',
    parent: 'Parent|Übergeordnetes Produkt',
    sourceId: 'ID',
    type: 'Type|Typ',
    variation:
      'Variation Name|Variant Values|product_template_variant_value_ids|Variation|Variant|Variante',
    option1: createOptionHeader(1),
    option2: createOptionHeader(2),
    option3: createOptionHeader(3),
    secondTaxRate: 'Tax 2 Percent',
  },
  customers: {
    ...PERSON_HEADERS,
    company:
      'Company|Company Name|Default Address Company|Billing Company|Firma',
    address2:
      'Address 2|Street Address 2|Default Address Address2|Billing Address 2|Street 2|Adresszusatz',
    postalCode:
      'Postal Code|Zip|Zip Code|Postcode|Default Address Zip|Billing Postcode|PLZ|Postleitzahl',
    city: 'City|Default Address City|Billing City|Ort|Stadt',
    region:
      'State|Region|Province|Default Address Province Code|Billing State|state_id|Bundesland',
    country:
      'Country|Default Address Country Code|Billing Country|country_id|Land',
  },
  suppliers: PERSON_HEADERS,
};

export const IMPORT_KINDS = Object.keys(STORED_FIELD_HEADERS);

/** Returns the header that Tillwell writes for a stored field. */
export function getOwnHeader(kind, field) {
  return STORED_FIELD_HEADERS[kind][field].split('|')[0];
}
