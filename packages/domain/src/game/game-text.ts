import {
  addMinutes,
  formatCount,
  formatDate,
  formatRelativeDate,
  formatRupees,
  formatTimeRange,
  getIndiaDate,
  type PlayerLevel,
} from '../common';

interface GameTime {
  startsAt: Date;
  durationMin: number;
}

/** The terms on which a player joined a game. */
interface GameTerms extends GameTime {
  venue: { id: string; name: string };
  level: PlayerLevel;
  costPerPlayerPaise: number;
  notes: string;
}

/** `Today, 7:00 – 8:30 pm`. Without `now` the day is absolute, for text that is read later. */
export function formatGameTime({ startsAt, durationMin }: GameTime, now?: Date): string {
  const date = getIndiaDate(startsAt);
  const day = now ? formatRelativeDate(date, now) : formatDate(date);
  return `${day}, ${formatTimeRange(startsAt, addMinutes(startsAt, durationMin))}`;
}

export function formatGameCost(costPerPlayerPaise: number): string {
  return costPerPlayerPaise === 0 ? 'Free' : formatRupees(costPerPlayerPaise);
}

/** `1 place left` or `Full`. */
export function formatPlacesLeft(game: { slots: number; playerCount: number }): string {
  const freeSlotCount = game.slots - game.playerCount;
  return freeSlotCount > 0 ? `${formatCount(freeSlotCount, 'place')} left` : 'Full';
}

/** One sentence for each changed term, for the players' inbox. */
export function describeGameChanges(previous: GameTerms, next: GameTerms): string[] {
  const changes: string[] = [];
  if (formatGameTime(previous) !== formatGameTime(next)) {
    changes.push(`New time: ${formatGameTime(next)}.`);
  }
  if (previous.venue.id !== next.venue.id) changes.push(`New venue: ${next.venue.name}.`);
  if (previous.costPerPlayerPaise !== next.costPerPlayerPaise) {
    changes.push(`New cost per player: ${formatGameCost(next.costPerPlayerPaise)}.`);
  }
  if (previous.level !== next.level) changes.push(`New level: ${next.level}.`);
  if (previous.notes !== next.notes) changes.push('The host updated the notes.');
  return changes;
}
