import type { Database } from '../../src/database/pool';

export interface DatabaseSnapshot {
  listChangedTables(): Promise<string[]>;
  restore(): Promise<void>;
}

// In order of creation, which puts each table after those that it references.
const TABLES_QUERY = `
  SELECT relname AS name, string_agg(quote_ident(attname), ', ') AS columns
  FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
  WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
    AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
  GROUP BY pg_class.oid ORDER BY pg_class.oid`;

/** Copies every table, so that each request of a test can start from the same rows. */
export async function createDatabaseSnapshot(db: Database): Promise<DatabaseSnapshot> {
  const { rows: tables } = await db.query<{ name: string; columns: string }>(TABLES_QUERY);
  await db.query('CREATE SCHEMA snapshot');
  for (const { name } of tables) await db.query(`CREATE TABLE snapshot.${name} AS TABLE ${name}`);

  const selectRows = (table: string) => `ARRAY(SELECT t::text FROM ${table} t ORDER BY 1)`;
  const comparisons = tables.map(
    ({ name }) =>
      `SELECT '${name}' AS name WHERE ${selectRows(name)} <> ${selectRows(`snapshot.${name}`)}`,
  );
  const deletions = tables.map(({ name }) => `DELETE FROM ${name}`).reverse();
  // Triggers fill some tables before their turn.
  const insertions = tables.map(
    ({ name, columns }) =>
      `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
       SELECT ${columns} FROM snapshot.${name} ON CONFLICT DO NOTHING`,
  );

  return {
    async listChangedTables() {
      const { rows } = await db.query<{ name: string }>(comparisons.join(' UNION ALL '));
      return rows.map(({ name }) => name);
    },
    async restore() {
      await db.query([...deletions, ...insertions].join(';'));
    },
  };
}
