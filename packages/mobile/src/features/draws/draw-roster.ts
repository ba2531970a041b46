import { findDrawnEntryIds } from '@shuttle-adda/domain';
import type { Category, NamedEntry } from '@/api/schema';
import type { DrawView } from './use-draw-view';

export interface Roster {
  /** Approved, complete and not withdrawn. */
  eligibleEntries: NamedEntry[];
  /** The eligible entries that are in no pool or slot. */
  undrawnEntries: NamedEntry[];
  incompletePairs: NamedEntry[];
}

export function getRoster(category: Category, { draw, entries }: DrawView): Roster {
  const drawnEntryIds = findDrawnEntryIds(draw);
  const activeEntries = [...entries.values()].filter(
    (entry) => entry.categoryId === category.id && !entry.isWithdrawn,
  );
  const isIncomplete = (entry: NamedEntry): boolean =>
    category.type === 'doubles' && entry.players.length < 2 && !drawnEntryIds.has(entry.id);
  const eligibleEntries = activeEntries.filter((entry) => !isIncomplete(entry));
  return {
    eligibleEntries,
    undrawnEntries: eligibleEntries.filter((entry) => !drawnEntryIds.has(entry.id)),
    incompletePairs: activeEntries.filter(isIncomplete),
  };
}
