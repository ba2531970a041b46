import { findPlayedEntryIds, formatTime, getMatchEntryIds } from '@shuttle-adda/domain';
import type { NamedEntry, QueuedMatch } from '@/api/schema';
import type { TagProps } from '@/components/tag';
import type { Fixture, TournamentDay } from './tournament-day';

/** Why a waiting match cannot be called now, or null if it can. */
export function getBlockerTag(queued: QueuedMatch | undefined): TagProps | null {
  if (queued?.isHeld) return { text: 'On hold', tone: 'danger', icon: 'pause' };
  if (queued?.restEndsAt)
    return { text: `Resting until ${formatTime(new Date(queued.restEndsAt))}`, tone: 'blue' };
  if (queued?.blocker === 'playing') return { text: 'A player is on court' };
  return queued?.blocker === 'notCheckedIn' ? { text: 'Not checked in', tone: 'warning' } : null;
}

/** The entries of `matches` that have neither checked in nor played, which blocks a call. */
export function listUncheckedEntries(
  { fixtures, entries }: TournamentDay,
  matches: Fixture[],
): NamedEntry[] {
  const playedEntryIds = findPlayedEntryIds(fixtures);
  return [...new Set(matches.flatMap(getMatchEntryIds))]
    .flatMap((entryId) => entries.get(entryId) ?? [])
    .filter(({ id, checkedIn }) => !checkedIn && !playedEntryIds.has(id));
}
