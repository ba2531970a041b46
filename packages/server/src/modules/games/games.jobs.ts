import type { Job } from '../../jobs/job';
import { markStartedGamesDone } from './games.service';

export const gameJobs: Job[] = [
  { name: 'mark-started-games-done', cron: '*/10 * * * *', run: markStartedGamesDone },
];
