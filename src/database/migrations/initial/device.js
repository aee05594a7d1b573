export const DEVICE_STATEMENTS = [
  `CREATE TABLE device (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    deviceId TEXT NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('standalone', 'server', 'client')),
    registerNumber INTEGER NOT NULL,
    locationId TEXT
  )`,
  `CREATE TABLE pinLockouts (
    userId TEXT NOT NULL PRIMARY KEY,
    failedTries INTEGER NOT NULL,
    lockedUntil INTEGER
  )`,
  // `sequence` is local to this database. `syncedAt` is null until a host has answered it.
  `CREATE TABLE mutations (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    userId TEXT NOT NULL,
    deviceId TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    syncedAt INTEGER,
    byteCount INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX mutationsBySyncedAt ON mutations (syncedAt)',
];
