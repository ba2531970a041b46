import { addMinutes, createIndiaInstant, formatTimeRange } from '@shuttle-adda/domain';
import type { Href } from 'expo-router';
import type { Booking, Entry, GameSummary } from '@/api/schema';
import type { TagProps } from '@/components/tag';
import { getOwnEntryTag } from '@/features/entries/entry-labels';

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

/** The soonest of the user's games, entries and bookings. */
export function listUpcomingItems({
  games,
  entries,
  bookings,
}: {
  games: GameSummary[];
  entries: Entry[];
  bookings: Booking[];
}): UpcomingItem[] {
  return [...games.map(toGameItem), ...entries.map(toEntryItem), ...bookings.map(toBookingItem)]
    .sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime())
    .slice(0, MAX_ITEM_COUNT);
}
