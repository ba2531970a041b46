import { isProfileVisible } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { InvalidFieldsError } from '../../http/errors';
import * as queries from './players.queries';
import type { Player } from './players.schemas';

/** Returns the viewer's view of one of the loaded users. */
export type GetPlayer = (userId: string) => Player;

/** The image id in the query string gives a new photo a new URL. */
export function getPhotoUrl(user: { id: string; photoId: string | null }): string | null {
  return user.photoId && `/players/${user.id}/photo?version=${user.photoId}`;
}

export function createPlayerWithoutProfile(
  kind: Exclude<Player['kind'], 'shown'>,
  name: string,
): Player {
  return { kind, name, id: null, username: null, city: null, photoUrl: null, isViewer: false };
}

function toPlayer(row: queries.PlayerRow): Player {
  if (row.isDeleted) return createPlayerWithoutProfile('deleted', 'Deleted player');
  if (!isProfileVisible(row.visibility, row.relation)) {
    return createPlayerWithoutProfile('hidden', 'Hidden player');
  }
  const { id, name, username, city } = row;
  const isViewer = row.relation === 'self';
  return { kind: 'shown', id, name, username, city, photoUrl: getPhotoUrl(row), isViewer };
}

/**
 * Decides what `viewerId` (null for a guest) gets of each user. Every player in a response passes
 * through this function.
 */
export async function loadPlayers(
  context: Context,
  viewerId: string | null,
  userIds: string[],
): Promise<GetPlayer> {
  const rows = userIds.length > 0 ? await queries.findPlayers(context.db, viewerId, userIds) : [];
  const playersById = new Map(rows.map((row) => [row.id, toPlayer(row)]));
  return (userId) => {
    const player = playersById.get(userId);
    if (!player) throw new Error(`userId ${userId} was not passed to loadPlayers`);
    return player;
  };
}

/** Finds a user by exact username. An unknown one is reported under the form field `fieldPath`. */
export async function getUserIdByUsername(
  context: Context,
  username: string,
  fieldPath: string,
): Promise<string> {
  const user = await queries.findUserByUsername(context.db, username);
  if (!user) throw new InvalidFieldsError({ [fieldPath]: `No one has the username ${username}.` });
  return user.id;
}
