import {
  findClosedPoolIndexes,
  findFixedSlotIndexes,
  findPlayedEntryIds,
  formatMatchName,
  createMatchConverter,
  getKnockoutRound,
  groupBy,
} from '@shuttle-adda/domain';
import type { NamedEntry } from '@/api/schema';
import { formatPlayedCount } from '../draw-labels';
import type { DrawView } from '../use-draw-view';

export interface BoardRow {
  key: string;
  /** Undefined for a bye. */
  entry: NamedEntry | undefined;
  /** Null for an entry that is in no pool. */
  poolIndex: number | null;
  /** Null outside a knockout-only bracket. */
  slotIndex: number | null;
  isDrawn: boolean;
  hasPlayed: boolean;
  isMovable: boolean;
}

export interface BoardSection {
  key: string;
  /** `pair` is a first-round pairing of a knockout-only draw; `newPool` is the tile that adds a pool. */
  kind: 'undrawn' | 'pool' | 'pair' | 'newPool';
  title: string;
  caption: string;
  poolIndex: number | null;
  isClosed: boolean;
  rows: BoardRow[];
}

const SECTION_DEFAULTS = { caption: '', poolIndex: null, isClosed: false };

function buildPoolSections(view: DrawView, playedEntryIds: Set<string>): BoardSection[] {
  const { draw, matches, entries } = view;
  const matchesByPool = groupBy(matches, (match) => match.poolId);
  const closedPoolIndexes = findClosedPoolIndexes({
    slots: draw.slots,
    matches: matches.map(createMatchConverter(draw.pools)),
  });
  return draw.pools.map(({ id, index: poolIndex, name, entryIds }) => {
    const poolMatches = matchesByPool.get(id);
    const isClosed = closedPoolIndexes.has(poolIndex);
    const progress = poolMatches ? formatPlayedCount(poolMatches) : 'No matches';
    const rows = entryIds.map((entryId) => {
      const entry = entries.get(entryId);
      const hasPlayed = playedEntryIds.has(entryId);
      const isMovable = !draw.isLocked && !hasPlayed && !entry?.isWithdrawn;
      return {
        key: entryId,
        entry,
        poolIndex,
        slotIndex: null,
        isDrawn: true,
        hasPlayed,
        isMovable,
      };
    });
    return {
      key: id,
      kind: 'pool',
      title: name,
      caption: isClosed ? 'Closed to new entries' : progress,
      poolIndex,
      isClosed,
      rows,
    };
  });
}

function buildPairSections(
  { draw, matches, entries }: DrawView,
  playedEntryIds: Set<string>,
): BoardSection[] {
  const fixedIndexes = findFixedSlotIndexes({
    slots: draw.slots,
    matches: matches.map(createMatchConverter([])),
  });
  const round = getKnockoutRound(Math.log2(draw.slots.length) - 1);
  const rows = draw.slots.map((slot, slotIndex): BoardRow => {
    const entry = entries.get(slot?.entryId ?? '');
    const isMovable = !draw.isLocked && entry !== undefined && !fixedIndexes.has(slotIndex);
    const hasPlayed = playedEntryIds.has(entry?.id ?? '');
    return {
      key: `slot:${slotIndex}`,
      entry,
      poolIndex: null,
      slotIndex,
      isDrawn: true,
      hasPlayed,
      isMovable,
    };
  });
  return [...groupBy(rows, (row) => Math.floor((row.slotIndex ?? 0) / 2))].map(
    ([position, pairRows]) => ({
      ...SECTION_DEFAULTS,
      key: `pair:${position}`,
      kind: 'pair',
      title: formatMatchName({ round, position, poolIndex: null }),
      isClosed: fixedIndexes.has(2 * position),
      rows: pairRows,
    }),
  );
}

/** The editor's cards from top to bottom, for a generated draw. */
export function buildBoardSections(view: DrawView, undrawnEntries: NamedEntry[]): BoardSection[] {
  const { draw } = view;
  const hasPools = draw.pools.length > 0;
  const playedEntryIds = findPlayedEntryIds(view.matches);
  const sections = (hasPools ? buildPoolSections : buildPairSections)(view, playedEntryIds);

  if (undrawnEntries.length > 0) {
    const isMovable = hasPools && !draw.isLocked;
    const rows = undrawnEntries.map((entry) => ({
      key: entry.id,
      entry,
      poolIndex: null,
      slotIndex: null,
      isDrawn: false,
      hasPlayed: false,
      isMovable,
    }));
    sections.unshift({
      ...SECTION_DEFAULTS,
      key: 'undrawn',
      kind: 'undrawn',
      title: 'Not in the draw',
      caption: 'Late entries',
      rows,
    });
  }
  if (hasPools && !draw.isLocked) {
    sections.push({
      ...SECTION_DEFAULTS,
      key: 'newPool',
      kind: 'newPool',
      title: 'Add a pool',
      rows: [],
    });
  }
  return sections;
}
