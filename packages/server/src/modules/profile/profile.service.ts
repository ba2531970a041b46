import type { Context } from '../../context';
import { violatesConstraint } from '../../database/query';
import { ConflictError } from '../../http/errors';
import { resolveCity } from '../cities/cities.service';
import { getPhotoUrl } from '../players/players.service';
import * as queries from './profile.queries';
import type { Account, ProfileInput } from './profile.schemas';

export function createUsernameTakenError(): ConflictError {
  const message = 'That username is taken. Try another.';
  return new ConflictError('username_taken', message, { fields: { username: message } });
}

export async function getAccount(context: Context, userId: string): Promise<Account> {
  const row = await queries.getAccountRow(context.db, userId);
  return { ...row, photoUrl: getPhotoUrl(row) };
}

export async function saveProfile(
  context: Context,
  userId: string,
  input: ProfileInput,
): Promise<Account> {
  const { city } = resolveCity(input.city, input.state);
  try {
    await queries.updateProfile(context.db, userId, { ...input, city });
  } catch (error) {
    throw violatesConstraint(error, 'users_username_key') ? createUsernameTakenError() : error;
  }
  return getAccount(context, userId);
}
