import type { Context } from '../../context';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit';
import type { PlayerChoice } from './entries.schemas';
import { reconcileAward } from '../rankings/awards.service';
import { changeEntry, getEntryRole, requireAction, type EntryAccess } from './entry-access.service';
import { notifyAboutEntry } from './entry-notifications.service';
import * as queries from './entry-players.queries';
import { addEntryPlayer, createPlaceholder } from './entry-players.service';
import { getEntryUserIds, saveEntryRecords } from './entry-records.service';

/** Bounds the invitations that one user can put in other people's inboxes. */
export const INVITATION_LIMIT: RateLimit = {
  name: 'invitation',
  maxAttempts: 100,
  windowSeconds: 3600,
};

/** Adds a partner, or replaces the present one. */
export async function setPartner(
  context: Context,
  userId: string,
  entryId: string,
  choice: PlayerChoice,
): Promise<void> {
  if (choice.kind === 'account') await consumeRateLimit(context, INVITATION_LIMIT, userId);
  await changeEntry(context, userId, entryId, async (context, access) => {
    requireAction(access, 'setPartner');
    await queries.deleteEntryPlayers(context.db, entryId, [1]);
    await addEntryPlayer(context, access, choice, { position: 1, fieldPath: 'partner' });
  });
}

export function acceptInvitation(context: Context, userId: string, entryId: string): Promise<void> {
  return changeEntry(context, userId, entryId, async (context, access) => {
    const role = getEntryRole(access.entry, userId);
    if (role === 'entrant' || role === 'partner') return;
    requireAction(access, 'accept');
    await queries.acceptInvitation(context.db, entryId, userId);
    await reconcileAward(context, userId, access.category.id);
  });
}

/**
 * Takes the user off an entry. A player who was entered by name gets that name back, and a drawn
 * entry keeps an unnamed player so that the draw stands. An undrawn entry left empty is withdrawn.
 */
export async function removeUserFromEntry(context: Context, access: EntryAccess): Promise<void> {
  const { entry, tournament, userId } = access;
  const isOnlyPlayer = entry.players.length === 1;
  const players: queries.StoredPlayer[] = [];
  for (const player of entry.players) {
    if (player.userId !== userId) {
      players.push(player);
    } else if (player.placeholderId && !player.isAccepted) {
      players.push({ ...player, userId: null });
    } else if (entry.isDrawn || isOnlyPlayer) {
      const placeholder = await createPlaceholder(
        context,
        tournament.id,
        `Unnamed player #${entry.number}`,
      );
      players.push({ ...placeholder, isAccepted: false });
      if (!entry.isDrawn)
        await saveEntryRecords(context, [{ ...entry, status: 'withdrawn', checkedIn: false }]);
    }
  }
  await queries.deleteEntryPlayers(context.db, entry.id, [0, 1]);
  for (const [position, player] of players.entries()) {
    await queries.insertEntryPlayer(context.db, entry.id, position, player);
  }

  if (entry.status === 'withdrawn') return;
  const organiserIds = entry.status === 'approved' ? [tournament.organiserId] : [];
  await notifyAboutEntry(context, access, 'invitationDeclined', [
    ...getEntryUserIds(entry),
    ...organiserIds,
  ]);
}

/** Declines an invitation, or takes an accepted partner out of the pair. */
export function leaveEntry(context: Context, userId: string, entryId: string): Promise<void> {
  return changeEntry(context, userId, entryId, async (context, access) => {
    requireAction(access, 'leave');
    await removeUserFromEntry(context, access);
    await reconcileAward(context, userId, access.category.id);
  });
}
