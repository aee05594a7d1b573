export const EVENT_COLUMNS = `
  userId TEXT NOT NULL,
  locationId TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  utcOffset INTEGER NOT NULL`;

export const DRAWER_EVENT_COLUMNS = `${EVENT_COLUMNS},
  registerNumber INTEGER NOT NULL,
  shiftId TEXT`;

/** A synced table. `mutationSequence` names the mutation that wrote the row. */
export function defineSyncedTable(table, columns) {
  return [
    `CREATE TABLE ${table} (
      id TEXT NOT NULL PRIMARY KEY,
      mutationSequence INTEGER NOT NULL,
      ${columns}
    )`,
    `CREATE INDEX ${table}ByMutation ON ${table} (mutationSequence)`,
  ];
}

export function defineRecordTable(table, columns) {
  return defineSyncedTable(
    table,
    `${columns},
    archived INTEGER NOT NULL,
    deletedAt INTEGER,
    updatedAt INTEGER NOT NULL,
    deviceId TEXT NOT NULL,
    sortName TEXT NOT NULL,
    searchText TEXT NOT NULL`,
  );
}
