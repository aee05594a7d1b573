export const SYNC_STATEMENTS = [
  // A client's mutations that its host has not accepted yet.
  `CREATE TABLE syncQueue (
    sequence INTEGER PRIMARY KEY,
    mutationJson TEXT NOT NULL
  )`,
];
