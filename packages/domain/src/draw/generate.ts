import { requireActiveEntry } from './entries';
import { isMatchStarted } from './matches';
import { buildPools } from './pools';
import { DrawRefusalError } from './refusal';
import { getBracketSize, listSlotSeeds, sortBySeed } from './seeding';
import type { Draw, DrawEntry } from './types';

export const MIN_DRAW_ENTRIES = 2;
export const MAX_SEEDS = 32;

function replaceSeeds(draw: Draw, seededEntryIds: readonly string[]): DrawEntry[] {
  seededEntryIds.forEach((entryId) => requireActiveEntry(draw, entryId));
  const seeds = new Map([...new Set(seededEntryIds)].map((entryId, index) => [entryId, index + 1]));
  return draw.entries.map((entry) => ({ ...entry, seed: seeds.get(entry.id) ?? null }));
}

function buildEntrySlots(seededEntryIds: readonly string[]): Draw['slots'] {
  return listSlotSeeds(getBracketSize(seededEntryIds.length)).map((seed) => {
    const entryId = seededEntryIds[seed - 1];
    return entryId === undefined ? null : { qualifier: null, entryId };
  });
}

/** Replaces the pools or the bracket. Absent entries stay out. */
export function generateDraw(draw: Draw, seededEntryIds?: readonly string[]): Draw {
  if (draw.matches.some(isMatchStarted)) {
    throw new DrawRefusalError(
      'matchStarted',
      'Matches have started, so the draw cannot be made again. You can still change it entry by entry.',
    );
  }
  const entries = seededEntryIds ? replaceSeeds(draw, seededEntryIds) : draw.entries;
  const entryIds = sortBySeed(entries.filter((entry) => entry.absence === null)).map(
    ({ id }) => id,
  );
  if (entryIds.length < MIN_DRAW_ENTRIES) {
    throw new DrawRefusalError('tooFewEntries', 'A draw needs at least two approved entries.');
  }
  return draw.format === 'knockout'
    ? { ...draw, entries, pools: [], slots: buildEntrySlots(entryIds) }
    : { ...draw, entries, pools: buildPools(entryIds, draw.poolSize), slots: [] };
}
