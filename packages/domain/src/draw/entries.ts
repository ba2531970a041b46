import { getMatchEntryIds, isMatchStarted } from './matches';
import { DrawRefusalError } from './refusal';
import type { Absence, Draw, DrawEntry, DrawMatch } from './types';

/** The entries that are in a pool or in the bracket. */
export function findDrawnEntryIds(draw: Pick<Draw, 'pools' | 'slots'>): Set<string> {
  return new Set([
    ...draw.pools.flatMap((pool) => pool.entryIds),
    ...draw.slots.flatMap((slot) => slot?.entryId ?? []),
  ]);
}

/** The entries that have a started match. */
export function findPlayedEntryIds(
  matches: readonly Pick<DrawMatch, 'status' | 'entryA' | 'entryB'>[],
): Set<string> {
  return new Set(matches.filter(isMatchStarted).flatMap(getMatchEntryIds));
}

/** Returns the entry, and refuses one that is unknown to the draw or withdrawn. */
export function requireActiveEntry(draw: Draw, entryId: string): DrawEntry {
  const entry = draw.entries.find(({ id }) => id === entryId);
  if (!entry) {
    throw new DrawRefusalError(
      'unknownEntry',
      'Only approved entries of this category can be in the draw, and a pair needs both players.',
    );
  }
  if (entry.absence === 'withdrawn') {
    throw new DrawRefusalError('entryAbsent', 'This entry has been withdrawn.');
  }
  return entry;
}

export function setAbsence(draw: Draw, entryId: string, absence: Absence | null): Draw {
  requireActiveEntry(draw, entryId);
  const entries = draw.entries.map((entry) =>
    entry.id === entryId ? { ...entry, absence } : entry,
  );
  return { ...draw, entries };
}

export function markNoShow(draw: Draw, entryId: string): Draw {
  if (requireActiveEntry(draw, entryId).isCheckedIn) {
    throw new DrawRefusalError(
      'entryCheckedIn',
      'This entry has checked in. Undo the check-in first, or withdraw the entry.',
    );
  }
  return setAbsence(draw, entryId, 'noShow');
}
