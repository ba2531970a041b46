import { readDatabaseUrl } from './config';
import { runMigrations } from './migrations';

const migrationNames = await runMigrations(readDatabaseUrl());
console.log(`Applied migrations: ${migrationNames.join(', ') || 'none pending'}`);
