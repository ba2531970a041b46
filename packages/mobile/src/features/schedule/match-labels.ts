import {
  formatDecidingPoint,
  formatGames,
  formatMatchRound,
  formatRelativeDate,
  formatTime,
  getCurrentGame,
  getDecidingPoint,
  getIndiaDate,
  SIDES,
} from '@shuttle-adda/domain';
import type { Category, Match, QueuedMatch, Tournament } from '@/api/schema';
import type { TagProps } from '@/components/tag';
import { formatEntryName, type EntriesById } from '@/features/tournaments/named-entry-queries';
import type { Fixture } from './tournament-day';

const MAX_ONE_LINE_PAIRING_LENGTH = 40;

export function formatSideName(entryId: string | null, entries: EntriesById): string {
  return formatEntryName(entryId ? entries.get(entryId) : undefined);
}

/** `Priya M vs Sneha I` */
export function formatPairing({ entryA, entryB }: Fixture, entries: EntriesById): string {
  if (entryA === null && entryB === null) return 'Players to be decided';
  return `${formatSideName(entryA, entries)} vs ${formatSideName(entryB, entries)}`;
}

export function isLongPairing(fixture: Fixture, entries: EntriesById): boolean {
  return formatPairing(fixture, entries).length > MAX_ONE_LINE_PAIRING_LENGTH;
}

/** A long pairing gets one line for each side, so that it does not wrap inside a name. */
export function formatStackedPairing(fixture: Fixture, entries: EntriesById): string {
  const pairing = formatPairing(fixture, entries);
  return isLongPairing(fixture, entries) ? pairing.replace(' vs ', '\nvs ') : pairing;
}

/** The pairing with its score, for a screen reader. */
export function describeMatch(match: Match, entries: EntriesById): string {
  return [formatPairing(match, entries), formatGames(match.games)].filter(Boolean).join(', ');
}

/** `Open Singles · Quarterfinal` */
export function formatStage(fixture: Fixture, categories: Category[]): string {
  return [categories.find(({ id }) => id === fixture.categoryId)?.name, formatMatchRound(fixture)]
    .filter(Boolean)
    .join(' · ');
}

/** `about 11:40 am`, or `Tomorrow, about 9:00 am` on another day. */
export function formatEstimate(timestamp: string): string {
  const instant = new Date(timestamp);
  const now = new Date();
  const date = getIndiaDate(instant);
  const time = `about ${formatTime(instant)}`;
  return date === getIndiaDate(now) ? time : `${formatRelativeDate(date, now)}, ${time}`;
}

/** `Court 2 · about 11:40 am`, `About 11:40 am`, or an empty string if neither is known. */
export function formatCourtAndTime(
  courtName: string | null | undefined,
  estimatedStartAt: string | null | undefined,
): string {
  const text = [courtName, estimatedStartAt && formatEstimate(estimatedStartAt)]
    .filter(Boolean)
    .join(' · ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function findCourtName(
  courtId: string | null | undefined,
  { courts }: Pick<Tournament, 'courts'>,
): string | undefined {
  return courts.find(({ id }) => id === courtId)?.name;
}

export function formatQueuedMatch(
  queued: QueuedMatch,
  tournament: Pick<Tournament, 'courts'>,
): string {
  return queued.isHeld
    ? 'On hold'
    : formatCourtAndTime(findCourtName(queued.upNextCourtId, tournament), queued.estimatedStartAt);
}

function getLiveTag({ scoring, games }: Match): TagProps {
  const decidingPoints = SIDES.map((side) => getDecidingPoint(scoring, games, side));
  if (decidingPoints.includes('matchPoint'))
    return { text: formatDecidingPoint('matchPoint'), tone: 'danger' };
  if (decidingPoints.includes('gamePoint'))
    return { text: formatDecidingPoint('gamePoint'), tone: 'warning' };
  const text =
    scoring.bestOf === 1 ? 'In play' : `Game ${getCurrentGame(scoring, games).index + 1}`;
  return { text, tone: 'warning', hasDot: true };
}

/** Null for a match that is waiting for a court. */
export function getMatchTag(match: Match): TagProps | null {
  switch (match.status) {
    case 'scheduled':
      return match.calledAt ? { text: 'Called', tone: 'info', icon: 'bellRing' } : null;
    case 'live':
      return getLiveTag(match);
    case 'pendingConfirm':
      return { text: 'Confirming', tone: 'blue' };
    case 'walkover':
      return { text: 'Walkover' };
    case 'done':
      if (match.isCorrected) return { text: 'Corrected' };
      return { text: match.retiredSide ? 'Retired' : 'Finished' };
  }
}
