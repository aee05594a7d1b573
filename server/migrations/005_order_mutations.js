/*
 * One index of the mutations of each order replaces an index on `order_id` in eight
 * tables. A sale then writes one entry instead of one per row, and a push finds
 * in one lookup that an order is new.
 */

const ORDER_LEDGER_TABLES = [
  'order_lines',
  'settlements',
  'payments',
  'refunds',
  'refund_lines',
  'trash_records',
  'stock_moves',
  'gift_card_entries',
];

export async function up(knex) {
  const selects = ORDER_LEDGER_TABLES.map(
    table =>
      `SELECT order_id, synced_at FROM ${table} WHERE order_id IS NOT NULL`,
  );
  await knex.raw(`
    CREATE TABLE order_mutations (
      order_id text COLLATE "C" NOT NULL,
      synced_at bigint NOT NULL
    );
    INSERT INTO order_mutations
    SELECT id, synced_at FROM orders UNION ${selects.join(' UNION ')};
    ALTER TABLE order_mutations ADD PRIMARY KEY (order_id, synced_at)`);
  for (const table of ORDER_LEDGER_TABLES) {
    await knex.raw(`DROP INDEX ${table}_order_id_idx`);
  }
}

export async function down(knex) {
  for (const table of ORDER_LEDGER_TABLES) {
    await knex.raw(`CREATE INDEX ON ${table} (order_id)`);
  }
  await knex.schema.dropTable('order_mutations');
}
