import type { Context } from '../../packages/server/src/context';
import type { SeedUsers } from './users';

export async function seedGames(_context: Context, _users: SeedUsers): Promise<void> {}
