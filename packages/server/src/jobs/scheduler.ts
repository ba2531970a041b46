import PgBoss from 'pg-boss';
import sql from 'sql-template-tag';
import type { Context } from '../context';
import { execute } from '../database/query';
import { runInTransaction } from '../database/transaction';
import { gameJobs } from '../modules/games/games.jobs';
import { rankingJobs } from '../modules/rankings/rankings.jobs';
import { scheduleJobs } from '../modules/schedule/schedule.jobs';
import { systemJobs } from '../modules/system/system.jobs';
import { describeError } from '../services/logger';

const jobs = [...systemJobs, ...gameJobs, ...rankingJobs, ...scheduleJobs];

export async function startScheduler(
  context: Context,
  databaseUrl: string,
): Promise<{ stop(): Promise<void> }> {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 2 });
  const logError = (error: unknown): void => {
    context.logger.error('job failed', { error: describeError(error) });
  };
  boss.on('error', logError);
  // Processes that create the same queues at the same time would deadlock.
  await runInTransaction(context, async ({ db }) => {
    await execute(db, sql`SELECT pg_advisory_xact_lock(hashtext('start-scheduler'))`);
    await boss.start();
    for (const job of jobs) await boss.createQueue(job.name);
  });
  for (const job of jobs) {
    await boss.work(job.name, () => job.run(context).catch(logError));
    await boss.schedule(job.name, job.cron);
  }
  return { stop: () => boss.stop() };
}
