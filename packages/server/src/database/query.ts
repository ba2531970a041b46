import pg from 'pg';
import type { Sql } from 'sql-template-tag';
import type { Database } from './pool';

// Statements are prepared once per connection, so the set of statement texts must stay finite:
// pass a list as one array or JSON parameter, never as one placeholder per item.
const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function toCamelCase(columnName: string): string {
  return columnName.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

function toRows<Row>(result: pg.QueryArrayResult): Row[] {
  const keys = result.fields.map((field) => toCamelCase(field.name));
  return result.rows.map((columnValues) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = columnValues[index]));
    return row as Row;
  });
}

/** Runs `statement` and returns its rows with camelCase keys. */
export async function queryRows<Row>(db: Database, statement: Sql): Promise<Row[]> {
  const { text, values } = statement;
  return toRows(await db.query({ name: getStatementName(text), text, values, rowMode: 'array' }));
}

/**
 * Like `queryRows`, but planned for the values of each call. Use it where the best plan depends on
 * how common a value is, since PostgreSQL may give a prepared statement one plan for all values.
 */
export async function queryRowsUnprepared<Row>(db: Database, statement: Sql): Promise<Row[]> {
  const { text, values } = statement;
  return toRows(await db.query({ text, values, rowMode: 'array' }));
}

export async function queryOptionalRow<Row>(db: Database, statement: Sql): Promise<Row | null> {
  const [row] = await queryRows<Row>(db, statement);
  return row ?? null;
}

export async function queryRow<Row>(db: Database, statement: Sql): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, statement);
  if (!row) throw new Error(`statement returned no row: ${statement.text}`);
  return row;
}

/** Runs `statement` and returns the first column of each row. */
export async function queryColumn<Value>(db: Database, statement: Sql): Promise<Value[]> {
  const { text, values } = statement;
  const result = await db.query({ name: getStatementName(text), text, values, rowMode: 'array' });
  return result.rows.map(([value]) => value);
}

/** Runs `statement` and returns the number of rows that it changed. */
export async function execute(db: Database, statement: Sql): Promise<number> {
  const { text, values } = statement;
  const result = await db.query({ name: getStatementName(text), text, values });
  return result.rowCount ?? 0;
}

export function violatesConstraint(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
