import type { Context } from '../../context';
import { HttpError } from '../../http/errors';
import { describeError } from '../../services/logger';
import { deleteExpiredRows, pingDatabase } from './system.queries';

export async function checkHealth(context: Context): Promise<{ status: 'ok' }> {
  try {
    await pingDatabase(context.db);
    return { status: 'ok' };
  } catch (error) {
    context.logger.error('health check failed', { error: describeError(error) });
    throw new HttpError(503, 'unavailable', 'Shuttle Adda is unavailable. Try again shortly.');
  }
}

export function deleteExpiredRecords(context: Context): Promise<void> {
  return deleteExpiredRows(context.db, context.clock.now());
}
