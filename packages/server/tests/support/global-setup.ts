import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from './database';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database, which each test file copies. */
export default async function createTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const template = await createTemporaryDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
