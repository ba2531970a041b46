import type { Context } from '../../context';
import { notifyChange } from './live.queries';
import type { LiveChange } from './live.schemas';

/** Sends the changed record to the viewers on every process, once the transaction commits. */
export function publishChange(context: Context, change: LiveChange): Promise<void> {
  return notifyChange(context.db, change);
}
