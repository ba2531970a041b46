import { hasTournamentEnded, type RefundOutcome } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ConflictError } from '../../http/errors';
import { withdrawDrawnEntry } from '../draws/draw-edits.service';
import { requireOrganiser } from '../tournaments/tournament-access.service';
import { changeEntry, requireAction, type EntryAccess } from './entry-access.service';
import { notifyAboutEntry } from './entry-notifications.service';
import { getEntryUserIds, saveEntryRecords } from './entry-records.service';
import { toEntryPayment } from './entry-views.service';

/** The caller must hold the tournament's lock. */
export async function withdrawUndrawnEntry(context: Context, access: EntryAccess): Promise<void> {
  const { entry, tournament } = access;
  await saveEntryRecords(context, [{ ...entry, status: 'withdrawn', checkedIn: false }]);
  const organiserIds = entry.submittedAt ? [tournament.organiserId] : [];
  await notifyAboutEntry(context, access, 'entryWithdrawn', [
    ...getEntryUserIds(entry),
    ...organiserIds,
  ]);
}

export function withdrawEntry(context: Context, userId: string, entryId: string): Promise<void> {
  return changeEntry(context, userId, entryId, async (context, access) => {
    if (access.entry.status === 'withdrawn') return;
    requireAction(access, 'withdraw');
    if (access.entry.isDrawn) await withdrawDrawnEntry(context, entryId, userId);
    else await withdrawUndrawnEntry(context, access);
  });
}

/** Settles an entry on the refunds list. A null `outcome` makes the refund due again. */
export function setRefundOutcome(
  context: Context,
  userId: string,
  entryId: string,
  outcome: RefundOutcome | null,
): Promise<void> {
  return changeEntry(context, userId, entryId, async (context, access) => {
    const { status } = requireOrganiser(access.tournament, userId);
    if (!toEntryPayment(access).refundReason) {
      throw new ConflictError('no_refund_due', 'This entry is not on the refunds list.');
    }
    const entry = { ...access.entry, refundOutcome: outcome };
    // An entry over the cap could otherwise be approved after its money went back.
    const isApprovable = entry.status === 'submitted' && !hasTournamentEnded(status);
    if (outcome && isApprovable) await withdrawUndrawnEntry(context, { ...access, entry });
    else await saveEntryRecords(context, [entry]);
  });
}
