import pg from 'pg';

const UNKNOWN_DATABASE_CODE = '3D000';

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) throw error;
    const adminUrl = new URL(databaseUrl);
    const databaseName = decodeURIComponent(adminUrl.pathname.slice(1));
    adminUrl.pathname = '/postgres';
    await runStatement(adminUrl.href, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}
