import { formatAmountInput, formatGames, type EntryStatus } from '@shuttle-adda/domain';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../../context';
import type { FileResponse } from '../../http/route';
import { listDeskEntries } from '../entries/desk.service';
import type { Match } from '../matches/matches.schemas';
import { getOwnTournament } from '../tournaments/tournament-access.service';
import { loadSnapshot } from './tournament-snapshot.service';

const ENTRY_STATUS_LABELS: Record<EntryStatus, string> = {
  pending: 'Payment pending',
  submitted: 'Payment submitted',
  approved: 'Approved',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
};
const MATCH_STATUS_LABELS: Record<Match['status'], string> = {
  scheduled: 'To play',
  live: 'In play',
  pendingConfirm: 'Awaiting confirmation',
  done: 'Finished',
  walkover: 'Walkover',
};
const PAYMENT_METHOD_LABELS = { upi: 'UPI', cash: 'Cash' };

function createCsvFile(
  fileName: string,
  columns: string[],
  rows: (string | number)[][],
): FileResponse {
  return {
    // Excel reads UTF-8 only after a byte order mark.
    content: stringify([columns, ...rows], {
      bom: true,
      escape_formulas: true,
      record_delimiter: 'windows',
      quoted_match: /[\r\n]/,
    }),
    headers: { 'Content-Disposition': `attachment; filename="${fileName}"` },
  };
}

function formatFlag(isSet: boolean): string {
  return isSet ? 'Yes' : 'No';
}

export async function exportEntries(
  context: Context,
  userId: string,
  tournamentId: string,
): Promise<FileResponse> {
  const entries = await listDeskEntries(context, userId, tournamentId);
  return createCsvFile(
    'entries.csv',
    [
      'Entry',
      'Category',
      'Players',
      'Status',
      'Fee (₹)',
      'Paid by',
      'Reference',
      'Refunded',
      'Checked in',
      'No-show',
    ],
    entries.map((entry) => [
      entry.number,
      entry.categoryName,
      entry.name,
      ENTRY_STATUS_LABELS[entry.status],
      formatAmountInput(entry.feePaise),
      entry.paymentMethod ? PAYMENT_METHOD_LABELS[entry.paymentMethod] : '',
      // Excel would show a bare 12-digit reference as 4.01522E+11.
      entry.txnRef ? `Ref ${entry.txnRef}` : '',
      formatFlag(entry.refundOutcome === 'refunded'),
      formatFlag(entry.checkedIn),
      formatFlag(entry.noShow),
    ]),
  );
}

export async function exportResults(
  context: Context,
  userId: string,
  tournamentId: string,
): Promise<FileResponse> {
  await getOwnTournament(context, userId, tournamentId);
  const { drawnCategories, getEntryName } = await loadSnapshot(context, userId, tournamentId);
  return createCsvFile(
    'results.csv',
    ['Category', 'Match', 'Side A', 'Side B', 'Score', 'Winner', 'Status', 'Corrected'],
    drawnCategories
      .flatMap(({ matches }) => matches)
      .map((match) => [
        match.categoryName,
        match.name,
        getEntryName(match.entryA),
        getEntryName(match.entryB),
        formatGames(match.games),
        getEntryName(match.winner),
        match.retiredSide ? 'Retired' : MATCH_STATUS_LABELS[match.status],
        formatFlag(match.isCorrected),
      ]),
  );
}
