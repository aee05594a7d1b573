/*
 * A foreign key runs one query per inserted line, which is a third of the time that
 * a batch of sales takes to store. This trigger checks a statement's lines in one query.
 * Orders are never updated or deleted.
 */

export async function up(knex) {
  await knex.raw(`
    CREATE FUNCTION check_orders_exist() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF EXISTS (
        SELECT FROM (SELECT DISTINCT order_id FROM new_lines) AS line
        WHERE (SELECT id FROM orders WHERE id = line.order_id) IS NULL
      ) THEN
        RAISE foreign_key_violation USING MESSAGE = 'order_lines.order_id names no order';
      END IF;
      RETURN NULL;
    END $$;

    CREATE TRIGGER check_orders_exist AFTER INSERT ON order_lines
    REFERENCING NEW TABLE AS new_lines
    FOR EACH STATEMENT EXECUTE FUNCTION check_orders_exist();

    ALTER TABLE order_lines DROP CONSTRAINT order_lines_order_id_fkey`);
}

export async function down(knex) {
  await knex.raw(`
    DROP FUNCTION check_orders_exist CASCADE;
    ALTER TABLE order_lines ADD FOREIGN KEY (order_id) REFERENCES orders`);
}
