import {
  buildPassText,
  getIndiaDate,
  getItemAt,
  getRefundReason,
  hasTournamentEnded,
  indexById,
  isAwaitingPayment,
  isCategoryFull,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { createPage, type Page } from '../../http/pagination';
import { listCategories } from '../tournaments/categories.service';
import type { Entry, EntryBasics, EntryPayment, OwnEntriesQuery } from './entries.schemas';
import {
  canSeePayment,
  getEntryAccess,
  getEntryRole,
  listActions,
  type EntryAccess,
  type EntryViewpoint,
} from './entry-access.service';
import type { NamedEntry } from './entry-names.schemas';
import { loadEntryNames } from './entry-names.service';
import { listEntryRecords, type EntryRecord } from './entry-records.service';
import * as queries from './entry-views.queries';

/** Looks up a record that a foreign key guarantees. */
export function getLoadedRecord<Item>(itemsById: Map<string, Item>, id: string): Item {
  const item = itemsById.get(id);
  if (!item) throw new Error(`id ${id} is not among the loaded records`);
  return item;
}

/** The image id in the query string gives a new screenshot a new URL. */
export function getScreenshotUrl(entry: EntryRecord): string | null {
  return entry.screenshotId && `/entries/${entry.id}/screenshot?version=${entry.screenshotId}`;
}

export function toEntryBasics(viewpoint: EntryViewpoint, named: NamedEntry): EntryBasics {
  const { id, number, status, feePaise, checkedIn, noShow, isDrawn, players } = viewpoint.entry;
  const members = players.map(({ userId, isAccepted, placeholderId }, index) => {
    const player = getItemAt(named.players, index);
    if (isAccepted) return { player, state: 'accepted', placeholderId: null } as const;
    return { player, state: userId ? 'invited' : 'withoutAccount', placeholderId } as const;
  });
  const actions = listActions(viewpoint);
  return {
    id,
    number,
    name: named.name,
    members,
    status,
    feePaise,
    checkedIn,
    noShow,
    isDrawn,
    actions,
  };
}

export function toEntryPayment({ entry, category, tournament }: EntryViewpoint): EntryPayment {
  const { txnRef, rejectReason, submittedAt, paymentMethod, refundOutcome } = entry;
  return {
    txnRef,
    rejectReason,
    submittedAt,
    paymentMethod,
    refundOutcome,
    screenshotUrl: getScreenshotUrl(entry),
    refundReason: getRefundReason(entry, category, tournament.status),
  };
}

function toEntry(access: EntryAccess<queries.EntryTournamentRow>, named: NamedEntry): Entry {
  const { entry, category, tournament, userId } = access;
  const basics = toEntryBasics(access, named);
  const viewerRole = getEntryRole(entry, userId);
  const isPayable =
    basics.actions.includes('submit') &&
    isAwaitingPayment(entry.status) &&
    !isCategoryFull(category);
  const hasPass =
    entry.status === 'approved' &&
    !hasTournamentEnded(tournament.status) &&
    (viewerRole === 'entrant' || viewerRole === 'partner');
  return {
    ...basics,
    category,
    tournament,
    viewerRole,
    payment: canSeePayment(access) ? toEntryPayment(access) : null,
    upiId: isPayable ? tournament.upiId : null,
    passText: hasPass ? buildPassText(entry.passCode) : null,
  };
}

async function toEntries(
  context: Context,
  userId: string,
  records: EntryRecord[],
): Promise<Entry[]> {
  const tournamentIds = records.map((entry) => entry.tournamentId);
  const tournamentsById = indexById(await queries.findEntryTournaments(context.db, tournamentIds));
  const categoriesById = indexById(await listCategories(context, tournamentIds));
  const nameEntry = await loadEntryNames(context, userId, records);
  return records.map((entry) => {
    const tournament = getLoadedRecord(tournamentsById, entry.tournamentId);
    const category = getLoadedRecord(categoriesById, entry.categoryId);
    return toEntry({ userId, entry, category, tournament }, nameEntry(entry));
  });
}

export async function getEntry(context: Context, userId: string, entryId: string): Promise<Entry> {
  const { entry } = await getEntryAccess(context, userId, entryId);
  return getItemAt(await toEntries(context, userId, [entry]), 0);
}

/** The entries that `userId` plays in or is invited to. */
export async function listOwnEntries(
  context: Context,
  userId: string,
  query: OwnEntriesQuery,
): Promise<Page<Entry>> {
  const today = getIndiaDate(context.clock.now());
  const keys = await queries.findOwnEntryKeys(context.db, userId, query, today);
  const { items, nextCursor } = createPage(keys, query.limit, (key) => [key.startDate, key.id]);
  const entryIds = items.map((key) => key.id);
  const recordsById = indexById(await listEntryRecords(context, { entryIds }));
  const records = entryIds.map((entryId) => getLoadedRecord(recordsById, entryId));
  return { items: await toEntries(context, userId, records), nextCursor };
}
