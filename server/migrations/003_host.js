const ID = 'text COLLATE "C"';

export async function up(knex) {
  await knex.raw(`
    CREATE TABLE devices (
      id ${ID} PRIMARY KEY,
      name text NOT NULL,
      credential_hash text NOT NULL,
      register_number integer NOT NULL UNIQUE,
      joined_at bigint NOT NULL,
      revoked_at bigint
    );

    CREATE TABLE host (
      id integer PRIMARY KEY CHECK (id = 1),
      store_id ${ID},
      epoch text NOT NULL,
      uploader_id ${ID} REFERENCES devices,
      last_register_number integer NOT NULL DEFAULT 0,
      join_secret_hash text,
      join_expires_at bigint,
      join_failure_count integer NOT NULL DEFAULT 0
    );
    INSERT INTO host (id, epoch) VALUES (1, gen_random_uuid());

    CREATE TABLE pin_lockouts (
      user_id ${ID} PRIMARY KEY REFERENCES users,
      failed_tries integer NOT NULL DEFAULT 0,
      locked_until bigint
    );

    CREATE TABLE rejected_mutations (
      id ${ID} PRIMARY KEY,
      device_id ${ID} NOT NULL REFERENCES devices,
      status integer NOT NULL CHECK (status IN (403, 422)),
      code text NOT NULL,
      message text NOT NULL,
      type text,
      user_id ${ID},
      amount bigint,
      created_at bigint NOT NULL,
      rejected_at bigint NOT NULL,
      mutation_json text NOT NULL
    );
    CREATE INDEX ON rejected_mutations (rejected_at)`);
}

export async function down(knex) {
  await knex.raw('DROP TABLE rejected_mutations, pin_lockouts, host, devices');
}
