import type { Context } from '../context';

/** Recurring work, run by one of the server processes. */
export interface Job {
  name: string;
  cron: string;
  run(context: Context): Promise<void>;
}
