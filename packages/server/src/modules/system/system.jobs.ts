import type { Job } from '../../jobs/job';
import { deleteExpiredRecords } from './system.service';

export const systemJobs: Job[] = [
  { name: 'delete-expired-records', cron: '17 * * * *', run: deleteExpiredRecords },
];
