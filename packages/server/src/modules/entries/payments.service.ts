import type { PaymentMethod } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ConflictError, NotFoundError } from '../../http/errors';
import type { FileResponse } from '../../http/route';
import type { ImageSize } from '../images/images.schemas';
import { deleteImages, encodeImage, readImage, saveImage } from '../images/images.service';
import { requireNotEnded, requireOrganiser } from '../tournaments/tournament-access.service';
import type { EntryReview } from './entries.schemas';
import { requireFreeSlot } from './entries.service';
import {
  canSeePayment,
  changeEntry,
  getEntryAccess,
  requireAction,
  type EntryAccess,
} from './entry-access.service';
import { notifyAboutEntry } from './entry-notifications.service';
import { saveEntryRecords, type EntryRecord } from './entry-records.service';

/** A repeated submission keeps its position in the queue. */
function toSubmitted(context: Context, entry: EntryRecord): EntryRecord {
  const submittedAt = entry.submittedAt ?? context.clock.now();
  return { ...entry, status: 'submitted', rejectReason: null, submittedAt };
}

/** A closed or full category still takes the screenshot, since the player may have paid already. */
export async function submitScreenshot(
  context: Context,
  userId: string,
  entryId: string,
  { file, txnRef }: { file: Buffer; txnRef?: string },
): Promise<void> {
  requireAction(await getEntryAccess(context, userId, entryId), 'submit');
  const image = await encodeImage(context, userId, file);
  await changeEntry(context, userId, entryId, async (context, access) => {
    requireAction(access, 'submit');
    const screenshotId = await saveImage(context, image);
    await saveEntryRecords(context, [
      { ...toSubmitted(context, access.entry), screenshotId, txnRef: txnRef || null },
    ]);
    await deleteImages(context, [access.entry.screenshotId]);
  });
}

export function resubmitFreeEntry(
  context: Context,
  userId: string,
  entryId: string,
): Promise<void> {
  return changeEntry(context, userId, entryId, async (context, access) => {
    requireAction(access, 'submit');
    if (access.entry.feePaise > 0) {
      throw new ConflictError('screenshot_required', 'Add your payment screenshot.');
    }
    await saveEntryRecords(context, [toSubmitted(context, access.entry)]);
  });
}

export async function readScreenshot(
  context: Context,
  userId: string,
  entryId: string,
  size: ImageSize,
): Promise<FileResponse> {
  const access = await getEntryAccess(context, userId, entryId);
  if (!canSeePayment(access)) throw new NotFoundError('image');
  return readImage(context, access.entry.screenshotId, size);
}

async function approveEntry(
  context: Context,
  access: EntryAccess,
  paymentMethod: PaymentMethod,
): Promise<void> {
  requireFreeSlot(access.category);
  await saveEntryRecords(context, [
    { ...toSubmitted(context, access.entry), status: 'approved', paymentMethod },
  ]);
  await notifyAboutEntry(context, access, 'entryApproved');
}

function createStatusConflict({ status }: EntryRecord): ConflictError {
  const message =
    status === 'pending'
      ? 'This entry has no payment to review yet.'
      : `This entry was already ${status}.`;
  return new ConflictError('entry_not_submitted', message);
}

/** Repeating a decision has no effect, so a request whose response was lost can be sent again. */
export function reviewEntry(
  context: Context,
  userId: string,
  entryId: string,
  review: EntryReview,
): Promise<void> {
  return changeEntry(context, userId, entryId, async (context, access) => {
    const { entry, tournament } = access;
    requireNotEnded(requireOrganiser(tournament, userId));
    if (entry.status === (review.decision === 'approve' ? 'approved' : 'rejected')) return;
    if (entry.status !== 'submitted') throw createStatusConflict(entry);
    if (review.decision === 'approve') return approveEntry(context, access, 'upi');

    await saveEntryRecords(context, [
      { ...entry, status: 'rejected', rejectReason: review.reason, submittedAt: null },
    ]);
    await notifyAboutEntry(context, access, 'entryRejected');
  });
}

/** Approves an entry that was started in the app and then paid at the desk. */
export function recordCashPayment(
  context: Context,
  userId: string,
  entryId: string,
): Promise<void> {
  return changeEntry(context, userId, entryId, async (context, access) => {
    const { entry, tournament } = access;
    requireNotEnded(requireOrganiser(tournament, userId));
    if (entry.status === 'approved') return;
    if (entry.status === 'withdrawn') throw createStatusConflict(entry);
    await approveEntry(context, access, 'cash');
  });
}
