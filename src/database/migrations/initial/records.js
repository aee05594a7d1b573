import {defineRecordTable, defineSyncedTable} from './tables';

/** Indexes the active products in one sort order. It holds the filtered columns, so a search reads only its hits from the table. */
function defineProductListIndex(name, sortColumns) {
  return `CREATE INDEX ${name} ON products (${sortColumns}, searchText, categoryId, archived, deletedAt)
    WHERE archived = 0 AND deletedAt IS NULL`;
}

export const RECORD_STATEMENTS = [
  ...defineRecordTable(
    'stores',
    `name TEXT NOT NULL,
    address TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    taxNumber TEXT NOT NULL,
    currency TEXT NOT NULL,
    taxRate REAL NOT NULL,
    isTaxInclusive INTEGER NOT NULL,
    cashIncrement INTEGER NOT NULL,
    discountLimit REAL NOT NULL,
    invoiceDueDays INTEGER NOT NULL,
    paperSize TEXT NOT NULL,
    receiptLang TEXT NOT NULL,
    receiptHeader TEXT NOT NULL,
    receiptFooter TEXT NOT NULL,
    accentColor TEXT NOT NULL,
    fontFamily TEXT NOT NULL,
    fontScale REAL NOT NULL`,
  ),
  ...defineRecordTable(
    'locations',
    `name TEXT NOT NULL,
    address TEXT NOT NULL`,
  ),
  ...defineRecordTable(
    'users',
    `name TEXT NOT NULL,
    role TEXT NOT NULL,
    pinHash TEXT NOT NULL`,
  ),
  ...defineRecordTable(
    'categories',
    `name TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    color TEXT NOT NULL`,
  ),

  // `soldQuantity` caches the sum of `stockLevels.soldQuantity`.
  ...defineRecordTable(
    'products',
    `name TEXT NOT NULL,
    sku TEXT NOT NULL,
    barcode TEXT NOT NULL,
    categoryId TEXT,
    supplierId TEXT,
    price INTEGER,
    cost INTEGER NOT NULL,
    taxable INTEGER NOT NULL,
    taxRate REAL,
    reorderLevel INTEGER NOT NULL,
    icon TEXT,
    photoId TEXT,
    soldQuantity INTEGER NOT NULL DEFAULT 0`,
  ),
  defineProductListIndex('productsByName', 'sortName'),
  defineProductListIndex('productsByPrice', 'price, sortName'),
  defineProductListIndex('productsBySales', 'soldQuantity DESC, sortName'),
  'CREATE INDEX archivedProductsByName ON products (sortName) WHERE archived = 1',
  'CREATE INDEX productsBySupplier ON products (supplierId, sortName) WHERE supplierId IS NOT NULL',
  'CREATE INDEX productsBySku ON products (sku COLLATE NOCASE)',
  'CREATE INDEX productsByBarcode ON products (barcode)',
  ...defineSyncedTable('productPhotos', `dataUri TEXT NOT NULL`),

  ...defineRecordTable(
    'suppliers',
    `name TEXT NOT NULL,
    contact TEXT NOT NULL,
    email TEXT NOT NULL,
    phone TEXT NOT NULL`,
  ),
  ...defineRecordTable(
    'customers',
    `name TEXT NOT NULL,
    email TEXT NOT NULL,
    phone TEXT NOT NULL,
    address TEXT NOT NULL,
    note TEXT NOT NULL`,
  ),
  'CREATE INDEX customersByName ON customers (archived, deletedAt, sortName, searchText)',
  ...defineRecordTable(
    'discounts',
    `name TEXT NOT NULL,
    kind TEXT NOT NULL,
    value REAL NOT NULL,
    active INTEGER NOT NULL`,
  ),
  ...defineRecordTable(
    'promoCodes',
    `code TEXT NOT NULL,
    discountId TEXT NOT NULL,
    validFrom TEXT NOT NULL,
    validTo TEXT NOT NULL,
    maxUses INTEGER`,
  ),
  ...defineRecordTable(
    'giftCards',
    `code TEXT NOT NULL,
    issuedAt INTEGER NOT NULL,
    active INTEGER NOT NULL`,
  ),
  'CREATE INDEX giftCardsByIssue ON giftCards (issuedAt)',
  ...defineRecordTable(
    'parkedSales',
    `name TEXT NOT NULL,
    cartJson TEXT NOT NULL,
    total INTEGER NOT NULL,
    itemCount INTEGER NOT NULL,
    locationId TEXT NOT NULL,
    userId TEXT NOT NULL,
    createdAt INTEGER NOT NULL`,
  ),
  'CREATE INDEX parkedSalesByLocation ON parkedSales (deletedAt, locationId)',
];
