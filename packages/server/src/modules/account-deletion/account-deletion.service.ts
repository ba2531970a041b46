import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { eraseEmailCode } from '../auth/email-codes.service';
import { revokeUserSessions } from '../auth/sessions.service';
import { withdrawDrawnEntry } from '../draws/draw-edits.service';
import { eraseUserEntries, previewEntriesErasure } from '../entries/entries-erasure.service';
import { eraseUserGames, previewGamesErasure } from '../games/games-erasure.service';
import { deleteImages } from '../images/images.service';
import { eraseUserNotifications } from '../notifications/notifications-erasure.service';
import { previewRankingErasure } from '../rankings/rankings-erasure.service';
import { eraseUserVenues, previewVenueErasure } from '../venues/venues-erasure.service';
import * as queries from './account-deletion.queries';
import type { DeletionPreview } from './account-deletion.schemas';
import { eraseUserTournaments, previewTournamentsErasure } from './tournaments-erasure.service';

export async function previewDeletion(context: Context, userId: string): Promise<DeletionPreview> {
  return {
    ...(await previewTournamentsErasure(context, userId)),
    ...(await previewEntriesErasure(context, userId)),
    ...(await previewGamesErasure(context, userId)),
    ...(await previewVenueErasure(context, userId)),
    ...(await previewRankingErasure(context, userId)),
  };
}

/** The user's row stays, without personal data, so that past results read "Deleted player". */
export function deleteAccount(context: Context, userId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const user = await queries.lockUser(context.db, userId);
    if (!user) return;

    await eraseUserTournaments(context, userId);
    for (const entryId of await eraseUserEntries(context, userId)) {
      await withdrawDrawnEntry(context, entryId, userId);
    }
    await eraseUserGames(context, userId);
    await eraseUserVenues(context, userId);
    await eraseUserNotifications(context, userId);

    await deleteImages(context, [user.photoId]);
    if (user.email) await eraseEmailCode(context, user.email);
    await revokeUserSessions(context, userId);
    await queries.deleteIdempotencyKeys(context.db, userId);
    await queries.anonymiseUser(context.db, userId, context.clock.now());
  });
}
