export const SYNC_STATEMENTS = [
  // This device as a client. It has its row only in client mode.
  `CREATE TABLE clientState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    address TEXT NOT NULL,
    storeId TEXT NOT NULL,
    epoch TEXT,
    cursor INTEGER NOT NULL DEFAULT 0,
    isUploadRequired INTEGER NOT NULL DEFAULT 0,
    isFirstPullComplete INTEGER NOT NULL DEFAULT 0,
    canSendMail INTEGER NOT NULL DEFAULT 0
  )`,
  // A client's mutations that its host has not accepted yet. `blockCode` follows a 403.
  `CREATE TABLE syncQueue (
    sequence INTEGER PRIMARY KEY,
    blockCode TEXT,
    approverId TEXT,
    mutationJson TEXT NOT NULL
  )`,
  'CREATE INDEX syncQueueByBlockCode ON syncQueue (blockCode)',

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

  // Outside the books. `mutationJson` is null in a client's copy of its host's list.
  `CREATE TABLE rejectedMutations (
    id TEXT NOT NULL PRIMARY KEY,
    deviceId TEXT NOT NULL,
    status INTEGER NOT NULL,
    code TEXT NOT NULL,
    message TEXT NOT NULL,
    type TEXT,
    userId TEXT,
    amount INTEGER,
    createdAt INTEGER NOT NULL,
    rejectedAt INTEGER NOT NULL,
    mutationJson TEXT
  )`,
  'CREATE INDEX rejectedMutationsByTime ON rejectedMutations (rejectedAt)',
  // The orders, gift cards and promo codes in which registers have ever conflicted.
  `CREATE TABLE reviewCandidates (
    kind TEXT NOT NULL,
    subjectId TEXT NOT NULL,
    PRIMARY KEY (kind, subjectId)
  ) WITHOUT ROWID`,
  'CREATE INDEX reviewResolutionsByKey ON reviewResolutions (reviewKey)',
];
