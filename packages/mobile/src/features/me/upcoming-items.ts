import {
  addMinutes,
  createIndiaInstant,
  formatCount,
  formatTimeRange,
  getIndiaDate,
  hasTournamentEnded,
} from '@shuttle-adda/domain';
import type { Href } from 'expo-router';
import type { Booking, Entry, GameSummary, Scoresheet, TournamentSummary } from '@/api/schema';
import type { TagProps } from '@/components/tag';
import { getOwnEntryTag } from '@/features/entries/entry-labels';
import { countEntriesToReview } from '@/features/tournaments/tournament-labels';

const MAX_ITEM_COUNT = 4;

export interface UpcomingItem {
  id: string;
  href: Href;
  startsAt: Date;
  title: string;
  detail: string;
  tag: TagProps;
}

function toGameItem({
  id,
  venue,
  durationMin,
  viewerRole,
  status,
  ...game
}: GameSummary): UpcomingItem {
  const startsAt = new Date(game.startsAt);
  const roleTag: TagProps = { text: viewerRole === 'host' ? 'Hosting' : 'Joined', tone: 'primary' };
  return {
    id,
    href: `/games/${id}`,
    startsAt,
    title: venue.name,
    detail: `Game · ${formatTimeRange(startsAt, addMinutes(startsAt, durationMin))}`,
    tag: status === 'cancelled' ? { text: 'Cancelled', tone: 'danger' } : roleTag,
  };
}

function toEntryItem(entry: Entry): UpcomingItem {
  return {
    id: entry.id,
    href: `/entries/${entry.id}`,
    startsAt: createIndiaInstant(entry.tournament.startDate),
    title: entry.tournament.name,
    detail: entry.category.name,
    tag: getOwnEntryTag(entry),
  };
}

function toBookingItem({ id, venue, courtName, start, end }: Booking): UpcomingItem {
  const startsAt = new Date(start);
  return {
    id,
    href: `/bookings/${id}`,
    startsAt,
    title: venue.name,
    detail: `${courtName} · ${formatTimeRange(startsAt, new Date(end))}`,
    tag: { text: 'Booked', tone: 'success' },
  };
}

function toTournamentItem(tournament: TournamentSummary): UpcomingItem {
  const reviewCount = countEntriesToReview(tournament);
  return {
    id: tournament.id,
    href: `/tournaments/${tournament.id}/desk`,
    startsAt: createIndiaInstant(tournament.startDate),
    title: tournament.name,
    detail:
      reviewCount > 0
        ? `${formatCount(reviewCount, 'entry', 'entries')} to review`
        : tournament.venue.name,
    tag: { text: 'Organising', tone: 'info' },
  };
}

/** A match has no start time, so one item for today stands for all of them. */
function listScoringItems(scoresheets: Scoresheet[]): UpcomingItem[] {
  const [next] = scoresheets;
  if (!next) return [];
  return [
    {
      id: 'scoring',
      href: '/me/scoring',
      startsAt: createIndiaInstant(getIndiaDate(new Date())),
      title: next.tournamentName,
      detail: 'Matches ready to score',
      tag: { text: 'Scoring', tone: 'info' },
    },
  ];
}

interface UpcomingSources {
  games: GameSummary[];
  entries: Entry[];
  bookings: Booking[];
  organisedTournaments?: TournamentSummary[];
  scoresheets?: Scoresheet[];
}

/** The soonest of what the user plays in, books, organises and scores. */
export function listUpcomingItems({
  games,
  entries,
  bookings,
  organisedTournaments = [],
  scoresheets = [],
}: UpcomingSources): UpcomingItem[] {
  const activeTournaments = organisedTournaments.filter(
    ({ status }) => status !== 'draft' && !hasTournamentEnded(status),
  );
  return [
    ...listScoringItems(scoresheets),
    ...activeTournaments.map(toTournamentItem),
    ...games.map(toGameItem),
    ...entries.map(toEntryItem),
    ...bookings.map(toBookingItem),
  ]
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime())
    .slice(0, MAX_ITEM_COUNT);
}
