import type { Job } from '../../jobs/job';
import { refreshRunningQueues } from './court-queue.service';

export const scheduleJobs: Job[] = [
  { name: 'refresh-court-queues', cron: '* * * * *', run: refreshRunningQueues },
];
