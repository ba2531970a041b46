import PgBoss from 'pg-boss';
import type { Context } from '../context';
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
  await boss.start();
  for (const job of jobs) {
    await boss.createQueue(job.name);
    await boss.work(job.name, () => job.run(context).catch(logError));
    await boss.schedule(job.name, job.cron);
  }
  return { stop: () => boss.stop() };
}
