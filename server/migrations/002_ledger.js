/*
 * Immutable rows. A row may arrive before the record or the order that it
 * refers to, so only lines have a foreign key: they arrive with their parent.
 */

const ID = 'text COLLATE "C"';

const EVENT_COLUMNS = `
    user_id ${ID} NOT NULL,
    location_id ${ID} NOT NULL,
    created_at bigint NOT NULL,
    utc_offset bigint NOT NULL`;

const DRAWER_EVENT_COLUMNS = `${EVENT_COLUMNS},
    register_number bigint NOT NULL,
    shift_id ${ID}`;

const LEDGER_COLUMNS = {
  orders: `${EVENT_COLUMNS},
    register_number bigint NOT NULL,
    number bigint NOT NULL,
    printed_number text NOT NULL,
    customer_id ${ID},
    promo_code_id ${ID},
    due_date text,
    is_tax_inclusive boolean NOT NULL,
    order_discount_kind text,
    order_discount_value double precision,
    promo_discount_kind text,
    promo_discount_value double precision,
    discount_approver_id ${ID},
    subtotal bigint NOT NULL CHECK (subtotal >= 0),
    discount_total bigint NOT NULL CHECK (discount_total >= 0),
    tax bigint NOT NULL CHECK (tax >= 0),
    total bigint NOT NULL CHECK (total >= 0)`,
  order_lines: `
    order_id ${ID} NOT NULL REFERENCES orders,
    line_index bigint NOT NULL,
    product_id ${ID} NOT NULL,
    name_snapshot text NOT NULL,
    qty bigint NOT NULL CHECK (qty > 0),
    unit_price bigint NOT NULL CHECK (unit_price >= 0),
    unit_cost bigint NOT NULL,
    tax_rate double precision NOT NULL,
    discount_kind text,
    discount_value double precision,
    line_discount bigint NOT NULL,
    order_discount_share bigint NOT NULL,
    tax bigint NOT NULL,
    total bigint NOT NULL CHECK (total >= 0)`,
  settlements: `${DRAWER_EVENT_COLUMNS},
    order_id ${ID} NOT NULL`,
  payments: `${DRAWER_EVENT_COLUMNS},
    kind text NOT NULL,
    source_id ${ID} NOT NULL,
    order_id ${ID},
    method text NOT NULL,
    amount bigint NOT NULL,
    rounding bigint NOT NULL,
    tendered bigint,
    gift_card_id ${ID}`,
  refunds: `${DRAWER_EVENT_COLUMNS},
    order_id ${ID} NOT NULL,
    exchange_order_id ${ID},
    reason text NOT NULL,
    tax bigint NOT NULL,
    total bigint NOT NULL CHECK (total >= 0)`,
  refund_lines: `
    refund_id ${ID} NOT NULL REFERENCES refunds,
    order_id ${ID} NOT NULL,
    order_line_id ${ID} NOT NULL,
    product_id ${ID} NOT NULL,
    qty bigint NOT NULL CHECK (qty > 0),
    is_damaged boolean NOT NULL,
    tax bigint NOT NULL,
    total bigint NOT NULL CHECK (total >= 0)`,
  trash_records: `${DRAWER_EVENT_COLUMNS},
    order_id ${ID} NOT NULL,
    reason text NOT NULL`,
  stock_moves: `${EVENT_COLUMNS},
    product_id ${ID} NOT NULL,
    delta bigint NOT NULL,
    reason text NOT NULL,
    order_id ${ID},
    counted_quantity bigint,
    adjustment_total bigint`,
  gift_card_entries: `${EVENT_COLUMNS},
    gift_card_id ${ID} NOT NULL,
    delta bigint NOT NULL,
    reason text NOT NULL,
    order_id ${ID}`,
  no_sale_events: `${DRAWER_EVENT_COLUMNS},
    reason text NOT NULL`,
  shifts: `${EVENT_COLUMNS},
    register_number bigint NOT NULL,
    opening_float bigint NOT NULL`,
  cash_movements: `${DRAWER_EVENT_COLUMNS},
    kind text NOT NULL,
    amount bigint NOT NULL,
    reason text NOT NULL,
    order_id ${ID}`,
  shift_closings: `${EVENT_COLUMNS},
    register_number bigint NOT NULL,
    shift_id ${ID} NOT NULL,
    number bigint NOT NULL,
    printed_number text NOT NULL,
    expected_cash bigint NOT NULL,
    counted_cash bigint NOT NULL,
    note text NOT NULL,
    report_json text NOT NULL`,
  deliveries: `${EVENT_COLUMNS},
    supplier_id ${ID},
    reference text NOT NULL`,
  delivery_lines: `
    delivery_id ${ID} NOT NULL REFERENCES deliveries,
    product_id ${ID} NOT NULL,
    name_snapshot text NOT NULL,
    qty bigint NOT NULL CHECK (qty > 0),
    unit_cost bigint NOT NULL`,
  stock_counts: `${EVENT_COLUMNS},
    note text NOT NULL`,
  stock_count_lines: `
    stock_count_id ${ID} NOT NULL REFERENCES stock_counts,
    product_id ${ID} NOT NULL,
    name_snapshot text NOT NULL,
    expected_quantity bigint NOT NULL,
    counted_quantity bigint NOT NULL,
    unit_cost bigint NOT NULL`,
  product_photos: `
    data_uri text NOT NULL`,
  review_resolutions: `${EVENT_COLUMNS},
    review_key text NOT NULL,
    note text NOT NULL`,
};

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
  for (const [table, columns] of Object.entries(LEDGER_COLUMNS)) {
    await knex.raw(`
      CREATE TABLE ${table} (
        id ${ID} PRIMARY KEY,
        synced_at bigint NOT NULL,
        row_index integer NOT NULL,
        ${columns}
      );
      CREATE INDEX ON ${table} (synced_at, row_index)`);
  }
  for (const table of ORDER_LEDGER_TABLES) {
    await knex.raw(`CREATE INDEX ON ${table} (order_id)`);
  }
  // Stock counts are reconciled against the moves that belong to no order.
  await knex.raw(
    'CREATE INDEX ON stock_moves (product_id) WHERE order_id IS NULL',
  );
}

export async function down(knex) {
  for (const table of Object.keys(LEDGER_COLUMNS).reverse()) {
    await knex.schema.dropTable(table);
  }
}
