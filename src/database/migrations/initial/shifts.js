import {defineSyncedTable, DRAWER_EVENT_COLUMNS, EVENT_COLUMNS} from './tables';

export const SHIFT_STATEMENTS = [
  ...defineSyncedTable(
    'shifts',
    `${EVENT_COLUMNS},
    registerNumber INTEGER NOT NULL,
    openingFloat INTEGER NOT NULL`,
  ),
  'CREATE INDEX shiftsByRegister ON shifts (registerNumber, mutationSequence)',
  ...defineSyncedTable(
    'cashMovements',
    `${DRAWER_EVENT_COLUMNS},
    kind TEXT NOT NULL,
    amount INTEGER NOT NULL,
    reason TEXT NOT NULL,
    orderId TEXT`,
  ),
  'CREATE INDEX cashMovementsByShift ON cashMovements (shiftId)',
  ...defineSyncedTable(
    'shiftClosings',
    `${DRAWER_EVENT_COLUMNS},
    number INTEGER NOT NULL,
    printedNumber TEXT NOT NULL,
    expectedCash INTEGER NOT NULL,
    countedCash INTEGER NOT NULL,
    note TEXT NOT NULL,
    reportJson TEXT NOT NULL`,
  ),
  'CREATE INDEX shiftClosingsByShift ON shiftClosings (shiftId)',
];
