import { isProfileVisible } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ForbiddenError, InvalidFieldsError, NotFoundError } from '../../http/errors';
import type { FileResponse } from '../../http/route';
import type { ImageSize } from '../images/images.schemas';
import { readImage } from '../images/images.service';
import * as queries from './players.queries';
import type { Player } from './players.schemas';

/** Returns the viewer's view of one of the loaded users. */
export type GetPlayer = (userId: string) => Player;

type VisibilityRule = typeof isProfileVisible;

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

function toPlayer(row: queries.PlayerRow, isVisible: VisibilityRule): Player {
  if (row.isDeleted) return createPlayerWithoutProfile('deleted', 'Deleted player');
  if (!isVisible(row.visibility, row.relation)) {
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
  isVisible: VisibilityRule = isProfileVisible,
): Promise<GetPlayer> {
  const rows = userIds.length > 0 ? await queries.findPlayers(context.db, viewerId, userIds) : [];
  const playersById = new Map(rows.map((row) => [row.id, toPlayer(row, isVisible)]));
  return (userId) => {
    const player = playersById.get(userId);
    if (!player) throw new Error(`userId ${userId} was not passed to loadPlayers`);
    return player;
  };
}

async function getVisibleRow(
  context: Context,
  viewerId: string | null,
  userId: string,
): Promise<queries.PlayerRow> {
  const [row] = await queries.findPlayers(context.db, viewerId, [userId]);
  if (!row || row.isDeleted) throw new NotFoundError('player');
  if (!isProfileVisible(row.visibility, row.relation)) {
    throw new ForbiddenError('This player has chosen not to show their profile.');
  }
  return row;
}

/** Throws a 403 if the player is hidden from `viewerId`, and a 404 if they are deleted or unknown. */
export async function getShownPlayer(
  context: Context,
  viewerId: string | null,
  userId: string,
): Promise<Player> {
  return toPlayer(await getVisibleRow(context, viewerId, userId), isProfileVisible);
}

export async function readPlayerPhoto(
  context: Context,
  viewerId: string | null,
  userId: string,
  size: ImageSize,
): Promise<FileResponse> {
  const { photoId } = await getVisibleRow(context, viewerId, userId);
  return {
    ...(await readImage(context, photoId, size)),
    // Only the viewer's own device may keep it, since another viewer may not be allowed to see it.
    headers: { 'Cache-Control': 'private, max-age=86400', Vary: 'Authorization, Origin' },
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
