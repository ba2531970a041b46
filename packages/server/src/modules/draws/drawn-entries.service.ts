import { findDrawnEntryIds, indexById, type Draw } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import {
  getEntryUserIds,
  saveEntryRecords,
  type EntryRecord,
} from '../entries/entry-records.service';
import { notifyUsers } from '../notifications/notifications.service';
import type { TournamentRow } from '../tournaments/tournament-access.service';
import { publishTournamentChange } from '../tournaments/tournament-status.service';
import type { DrawState } from './draw-state.service';

const DRAW_FIELDS = ['isDrawn', 'seed', 'noShow', 'status'] as const;

interface EntryChange {
  previous: EntryRecord;
  next: EntryRecord;
}

function listEntryChanges(state: DrawState, draw: Draw): EntryChange[] {
  const drawnEntryIds = findDrawnEntryIds(draw);
  const drawEntries = indexById(draw.entries);
  return state.entries.flatMap((previous) => {
    const drawEntry = drawEntries.get(previous.id);
    if (!drawEntry) return [];
    const next: EntryRecord = {
      ...previous,
      isDrawn: drawnEntryIds.has(previous.id),
      seed: drawEntry.seed,
      noShow: drawEntry.absence === 'noShow',
      status: drawEntry.absence === 'withdrawn' ? 'withdrawn' : previous.status,
    };
    return DRAW_FIELDS.some((field) => next[field] !== previous[field]) ? [{ previous, next }] : [];
  });
}

/** Saves what `draw` changes in the entries, and notifies those newly drawn or withdrawn. */
export async function saveDrawnEntries(
  context: Context,
  { tournament, actorId }: { tournament: TournamentRow; actorId: string },
  state: DrawState,
  draw: Draw,
): Promise<void> {
  const changes = listEntryChanges(state, draw);
  if (changes.length === 0) return;
  await saveEntryRecords(
    context,
    changes.map(({ next }) => next),
  );
  await publishTournamentChange(context, tournament.id);

  const eventName = `${state.category.name} at ${tournament.name}`;
  const listRecipients = ({ next }: EntryChange): string[] =>
    getEntryUserIds(next).filter((userId) => userId !== actorId);
  const newlyDrawn = changes.filter(({ previous, next }) => next.isDrawn && !previous.isDrawn);
  await notifyUsers(context, newlyDrawn.flatMap(listRecipients), {
    kind: 'drawPublished',
    targetId: tournament.id,
    title: 'You are in the draw',
    body: `See who you play in ${eventName}.`,
  });
  for (const change of changes.filter(({ previous, next }) => next.status !== previous.status)) {
    await notifyUsers(context, listRecipients(change), {
      kind: 'entryWithdrawn',
      targetId: change.next.id,
      title: 'Entry withdrawn',
      body: `Your entry in ${eventName} has been withdrawn.`,
    });
  }
}
