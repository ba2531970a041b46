import sql from 'sql-template-tag';
import type { Context } from '../context';
import { lockExistingAccount } from './account-lock';
import { execute, queryRow } from './query';
import { runInTransaction } from './transaction';

/** The signed-in creator of a resource, and the `Idempotency-Key` header of their request. */
export interface Creator {
  userId: string;
  idempotencyKey?: string;
}

/**
 * Runs `create` in a transaction and returns the new resource's id. A repeated idempotency key
 * returns the first id instead; a concurrent repeat waits for the first transaction.
 */
export function createOnce(
  context: Context,
  resourceType: string,
  { userId, idempotencyKey }: Creator,
  create: (context: Context) => Promise<string>,
): Promise<string> {
  return runInTransaction(context, async (context) => {
    await lockExistingAccount(context, userId);
    if (idempotencyKey === undefined) return create(context);

    const claim = await queryRow<{ resourceId: string | null }>(
      context.db,
      sql`INSERT INTO idempotency_keys (user_id, resource_type, key, created_at)
          VALUES (${userId}, ${resourceType}, ${idempotencyKey}, ${context.clock.now()})
          ON CONFLICT (user_id, resource_type, key) DO UPDATE SET key = excluded.key
          RETURNING resource_id`,
    );
    if (claim.resourceId) return claim.resourceId;

    const resourceId = await create(context);
    await execute(
      context.db,
      sql`UPDATE idempotency_keys SET resource_id = ${resourceId}
          WHERE user_id = ${userId} AND resource_type = ${resourceType} AND key = ${idempotencyKey}`,
    );
    return resourceId;
  });
}
