import type { Job } from '../../jobs/job';

export const rankingJobs: Job[] = [];
