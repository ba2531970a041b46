import type { Job } from '../../jobs/job';
import { expireAwards } from './totals.service';

export const rankingJobs: Job[] = [
  { name: 'expire-ranking-awards', cron: '*/10 * * * *', run: expireAwards },
];
