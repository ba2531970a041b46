import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryColumn } from '../../database/query';

export function findOwnVenueIds(db: Database, ownerId: string): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT id FROM venues WHERE owner_id = ${ownerId} AND status <> 'unlisted' ORDER BY id`,
  );
}
