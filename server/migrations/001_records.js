/*
 * A released migration never changes, so it imports nothing.
 * Ids use the "C" collation, which compares bytes. Times are Unix milliseconds
 * and amounts are minor units, as on the devices.
 */

const ID = 'text COLLATE "C"';

const RECORD_COLUMNS = {
  stores: `
    name text NOT NULL,
    address text NOT NULL,
    phone text NOT NULL,
    email text NOT NULL,
    tax_number text NOT NULL,
    currency text NOT NULL,
    tax_rate double precision NOT NULL CHECK (tax_rate BETWEEN 0 AND 100),
    is_tax_inclusive boolean NOT NULL,
    cash_increment bigint NOT NULL,
    discount_limit double precision NOT NULL,
    invoice_due_days bigint NOT NULL,
    paper_size text NOT NULL,
    receipt_lang text NOT NULL,
    receipt_header text NOT NULL,
    receipt_footer text NOT NULL,
    accent_color text NOT NULL,
    font_family text NOT NULL,
    font_scale double precision NOT NULL`,
  locations: `
    name text NOT NULL,
    address text NOT NULL`,
  users: `
    name text NOT NULL,
    role text NOT NULL CHECK (role IN ('cashier', 'manager', 'owner')),
    pin_hash text NOT NULL`,
  categories: `
    name text NOT NULL,
    sort_order bigint NOT NULL,
    color text NOT NULL`,
  products: `
    name text NOT NULL,
    sku text NOT NULL,
    barcode text NOT NULL,
    category_id ${ID},
    supplier_id ${ID},
    price bigint CHECK (price >= 0),
    cost bigint NOT NULL CHECK (cost >= 0),
    taxable boolean NOT NULL,
    tax_rate double precision CHECK (tax_rate BETWEEN 0 AND 100),
    reorder_level bigint NOT NULL,
    icon text,
    photo_id ${ID}`,
  suppliers: `
    name text NOT NULL,
    contact text NOT NULL,
    email text NOT NULL,
    phone text NOT NULL`,
  customers: `
    name text NOT NULL,
    email text NOT NULL,
    phone text NOT NULL,
    address text NOT NULL,
    note text NOT NULL`,
  discounts: `
    name text NOT NULL,
    kind text NOT NULL,
    value double precision NOT NULL CHECK (value >= 0),
    active boolean NOT NULL`,
  promo_codes: `
    code text NOT NULL,
    discount_id ${ID} NOT NULL,
    valid_from text NOT NULL,
    valid_to text NOT NULL,
    max_uses bigint CHECK (max_uses > 0)`,
  gift_cards: `
    code text NOT NULL,
    issued_at bigint NOT NULL,
    active boolean NOT NULL`,
  parked_sales: `
    name text NOT NULL,
    cart_json text NOT NULL,
    total bigint NOT NULL,
    item_count bigint NOT NULL,
    location_id ${ID} NOT NULL,
    user_id ${ID} NOT NULL,
    created_at bigint NOT NULL`,
};

export async function up(knex) {
  // The log of user actions. `synced_at` increases in commit order, and
  // `sequence` counts from 1 without gaps.
  await knex.raw(`
    CREATE TABLE mutations (
      synced_at bigint PRIMARY KEY,
      sequence bigint NOT NULL,
      byte_count integer NOT NULL,
      id ${ID} NOT NULL UNIQUE,
      type text NOT NULL,
      user_id ${ID} NOT NULL,
      device_id ${ID} NOT NULL,
      created_at bigint NOT NULL
    )`);

  // `synced_at` names the mutation that wrote a row, `row_index` its position there.
  for (const [table, columns] of Object.entries(RECORD_COLUMNS)) {
    await knex.raw(`
      CREATE TABLE ${table} (
        id ${ID} PRIMARY KEY,
        synced_at bigint NOT NULL,
        row_index integer NOT NULL,
        ${columns},
        archived boolean NOT NULL,
        deleted_at bigint,
        updated_at bigint NOT NULL,
        device_id ${ID} NOT NULL
      );
      CREATE INDEX ON ${table} (synced_at, row_index)`);
  }
}

export async function down(knex) {
  for (const table of [...Object.keys(RECORD_COLUMNS), 'mutations']) {
    await knex.schema.dropTable(table);
  }
}
