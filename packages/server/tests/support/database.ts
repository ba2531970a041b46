import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { runMigrations } from '../../src/migrations';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates a database on the server of `DATABASE_URL`: a copy of `templateName`, or a migrated one. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `shuttle_adda_test_${randomUUID().replaceAll('-', '')}`;
  const url = getDatabaseUrl(name);
  await runAdminStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName ?? 'template1'}`);
  if (!templateName) await runMigrations(url);
  return { name, url, drop: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`) };
}
