import {
  applyDrawEdit,
  deriveDraw,
  hasTournamentEnded,
  listDrawChanges,
  type Draw,
  type DrawEdit,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ConflictError } from '../../http/errors';
import { getEntryRecord } from '../entries/entry-records.service';
import { callNextMatches } from '../schedule/court-queue.service';
import { getCategory } from '../tournaments/categories.service';
import {
  lockOwnTournament,
  lockTournament,
  type TournamentRow,
} from '../tournaments/tournament-access.service';
import {
  listRetirements,
  lockDrawState,
  runDrawRule,
  toDraw,
  type DrawState,
} from './draw-state.service';
import { saveDraw } from './draw-storage.service';
import { saveDrawnEntries } from './drawn-entries.service';
import { getDrawRow } from './draws.queries';
import type { CategoryDraw, DrawEditInput, DrawPreview } from './draws.schemas';
import { describeEdit } from './edit-history';
import { recordHistory } from './history.service';
import { loadSeedingPoints } from './seeding-points.service';

interface Editor {
  tournament: TournamentRow;
  actorId: string;
}

interface EditOutcome {
  edit: DrawEdit;
  state: DrawState;
  previous: Draw;
  next: Draw;
}

/** Keeps a reinstated entry in by recording that its retirements no longer count. */
function waiveRetirements(state: DrawState, entryId: string): DrawState {
  const matchIds = listRetirements(state)
    .filter((retirement) => retirement.entryId === entryId)
    .map(({ matchId }) => matchId);
  const waivedRetirementMatchIds = [...state.row.waivedRetirementMatchIds, ...matchIds];
  return { ...state, row: { ...state.row, waivedRetirementMatchIds } };
}

async function computeEdit(
  context: Context,
  storedState: DrawState,
  edit: DrawEdit,
): Promise<EditOutcome> {
  const { row } = storedState;
  const isGenerating = edit.type === 'generate';
  const state = isGenerating
    ? { ...storedState, row: { ...row, lotSalt: row.version } }
    : storedState;
  const previous = toDraw(
    state,
    isGenerating ? await loadSeedingPoints(context, state) : undefined,
  );
  return {
    edit,
    state: edit.type === 'reinstate' ? waiveRetirements(state, edit.entryId) : state,
    previous,
    next: runDrawRule(() => applyDrawEdit(previous, edit)),
  };
}

async function saveEdit(context: Context, editor: Editor, outcome: EditOutcome): Promise<void> {
  const { edit, state, previous, next } = outcome;
  await saveDraw(context, state, next, 'edit');
  await saveDrawnEntries(context, editor, state, next);
  await recordHistory(context, {
    categoryId: state.category.id,
    actorId: editor.actorId,
    ...describeEdit(edit, previous, next),
  });
  await callNextMatches(context, editor.tournament.id);
}

async function lockEditor(context: Context, userId: string, categoryId: string): Promise<Editor> {
  const { tournamentId } = await getCategory(context, categoryId);
  return { tournament: await lockOwnTournament(context, userId, tournamentId), actorId: userId };
}

export function previewDrawEdit(
  context: Context,
  userId: string,
  categoryId: string,
  edit: DrawEdit,
): Promise<DrawPreview> {
  return runInTransaction(context, async (context) => {
    await lockEditor(context, userId, categoryId);
    const { state, previous, next } = await computeEdit(
      context,
      await lockDrawState(context, categoryId),
      edit,
    );
    return {
      version: state.row.version,
      pools: next.pools,
      slots: next.slots,
      ...listDrawChanges(previous, next),
    };
  });
}

export function editDraw(
  context: Context,
  userId: string,
  categoryId: string,
  input: DrawEditInput,
): Promise<CategoryDraw> {
  return runInTransaction(context, async (context) => {
    const editor = await lockEditor(context, userId, categoryId);
    const state = await lockDrawState(context, categoryId);
    if (input.version !== state.row.version) {
      throw new ConflictError(
        'draw_stale',
        'The draw has changed since you opened it. Check it and try again.',
      );
    }
    await saveEdit(context, editor, await computeEdit(context, state, input.edit));
    return getDrawRow(context.db, categoryId);
  });
}

/**
 * Withdraws an entry without an organiser's edit, as on account deletion. The entry may already be
 * stored as withdrawn. An ended tournament stays unchanged.
 */
export function withdrawDrawnEntry(
  context: Context,
  entryId: string,
  actorId: string,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { tournamentId, categoryId } = await getEntryRecord(context, entryId);
    const tournament = await lockTournament(context, actorId, tournamentId);
    if (hasTournamentEnded(tournament.status)) return;

    const state = await lockDrawState(context, categoryId);
    const previous = toDraw(state);
    const entries = previous.entries.map((entry) =>
      entry.id === entryId ? { ...entry, absence: 'withdrawn' as const } : entry,
    );
    const next = deriveDraw({ ...previous, entries });
    await saveEdit(
      context,
      { tournament, actorId },
      { edit: { type: 'withdraw', entryId }, state, previous, next },
    );
  });
}
