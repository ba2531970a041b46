import type { Context } from '../../packages/server/src/context';
import type { SeedUsers } from './users';

export async function seedVenues(_context: Context, _users: SeedUsers): Promise<void> {}
