export const SYNC_STATEMENTS = [
  // A client's mutations that its host has not accepted yet. `isBlocked` follows a 403.
  `CREATE TABLE syncQueue (
    sequence INTEGER PRIMARY KEY,
    mutationJson TEXT NOT NULL
  )`,
  // This device as a host. `epoch` and `tokenSecret` are null until it first serves.
  `CREATE TABLE hostState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    epoch TEXT,
    tokenSecret TEXT,
    lastRegisterNumber INTEGER NOT NULL DEFAULT 1,
    joinSecretHash TEXT,
    joinExpiresAt INTEGER,
    joinFailureCount INTEGER NOT NULL DEFAULT 0
  )`,
  'INSERT INTO hostState (id) VALUES (1)',
  `CREATE TABLE joinedDevices (
    id TEXT NOT NULL PRIMARY KEY,
    storeId TEXT NOT NULL,
    name TEXT NOT NULL,
    credentialHash TEXT NOT NULL,
    registerNumber INTEGER NOT NULL,
    joinedAt INTEGER NOT NULL,
    revokedAt INTEGER
  )`,
];
