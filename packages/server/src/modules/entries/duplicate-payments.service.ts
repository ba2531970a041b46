import { groupBy, indexById } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import type { DuplicatePayment } from './desk.schemas';
import { findDuplicates } from './duplicate-payments.queries';
import { loadEntryNames } from './entry-names.service';
import { listEntryRecords, type EntryRecord } from './entry-records.service';
import { getLoadedRecord, getScreenshotUrl } from './entry-views.service';

/** Returns a function that lists the duplicates of any of `entries` whose payment is unconfirmed. */
export async function loadDuplicates(
  context: Context,
  organiserId: string,
  entries: EntryRecord[],
): Promise<(entry: EntryRecord) => DuplicatePayment[]> {
  const unconfirmedIds = entries
    .filter((entry) => entry.submittedAt && !entry.paymentMethod)
    .map(({ id }) => id);
  const rows = await findDuplicates(context.db, organiserId, unconfirmedIds);
  const others = await listEntryRecords(context, { entryIds: rows.map((row) => row.otherEntryId) });
  const othersById = indexById(others);
  const nameEntry = await loadEntryNames(context, organiserId, others);
  const rowsByEntryId = groupBy(rows, (row) => row.entryId);

  return (entry) =>
    (rowsByEntryId.get(entry.id) ?? []).map((row) => {
      const other = getLoadedRecord(othersById, row.otherEntryId);
      return {
        entryId: other.id,
        number: other.number,
        name: nameEntry(other).name,
        otherTournamentName: other.tournamentId === entry.tournamentId ? null : row.tournamentName,
        feePaise: other.feePaise,
        txnRef: other.txnRef,
        screenshotUrl: getScreenshotUrl(other),
        isSameReference: row.isSameReference,
        isSameScreenshot: row.isSameScreenshot,
      };
    });
}
