import {defineSyncedTable, EVENT_COLUMNS} from './tables';

export const STOCK_STATEMENTS = [
  ...defineSyncedTable(
    'stockMoves',
    `${EVENT_COLUMNS},
    productId TEXT NOT NULL,
    delta INTEGER NOT NULL,
    reason TEXT NOT NULL,
    orderId TEXT,
    countedQuantity INTEGER,
    adjustmentTotal INTEGER`,
  ),
  'CREATE INDEX stockMovesByProduct ON stockMoves (productId, createdAt)',
  'CREATE INDEX stockMovesByOrder ON stockMoves (orderId, productId)',
  // Caches the sums of `stockMoves`; addStockMovesToLevels maintains it.
  `CREATE TABLE stockLevels (
    productId TEXT NOT NULL,
    locationId TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    soldQuantity INTEGER NOT NULL,
    PRIMARY KEY (productId, locationId)
  ) WITHOUT ROWID`,
  ...defineSyncedTable(
    'deliveries',
    `${EVENT_COLUMNS},
    supplierId TEXT,
    reference TEXT NOT NULL`,
  ),
  ...defineSyncedTable(
    'deliveryLines',
    `deliveryId TEXT NOT NULL REFERENCES deliveries (id),
    productId TEXT NOT NULL,
    nameSnapshot TEXT NOT NULL,
    qty INTEGER NOT NULL,
    unitCost INTEGER NOT NULL`,
  ),
  'CREATE INDEX deliveryLinesByDelivery ON deliveryLines (deliveryId)',
  ...defineSyncedTable(
    'stockCounts',
    `${EVENT_COLUMNS},
    note TEXT NOT NULL`,
  ),
  ...defineSyncedTable(
    'stockCountLines',
    `stockCountId TEXT NOT NULL REFERENCES stockCounts (id),
    productId TEXT NOT NULL,
    nameSnapshot TEXT NOT NULL,
    expectedQuantity INTEGER NOT NULL,
    countedQuantity INTEGER NOT NULL,
    unitCost INTEGER NOT NULL`,
  ),
  'CREATE INDEX stockCountLinesByCount ON stockCountLines (stockCountId)',
];
