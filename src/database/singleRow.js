/** Writes `changes` to a table that holds one row. Its keys are column names from code, never input. */
export async function updateSingleRow(transaction, table, changes) {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  if (assignments.length > 0) {
    await transaction.query(
      `UPDATE ${table} SET ${assignments.join(', ')}`,
      Object.values(changes),
    );
  }
}
