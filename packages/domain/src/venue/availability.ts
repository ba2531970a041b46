import { createIndiaInstant, getWeekday, type PlainDate } from '../common';
import { findStartProblem, quoteInterval } from './booking-rules';
import { getBusinessDate, listOpenMinutes } from './hours';
import { createInterval, doIntervalsOverlap } from './slots';
import type { CourtInterval, TimeInterval, VenueSetup } from './types';

export interface StartOption extends TimeInterval {
  amountPaise: number;
  /** In the venue's order of courts; empty if all are taken. */
  freeCourtIds: string[];
}

/** The first of `takenIntervals` that overlaps `slot` on its court. */
export function findCollision<Taken extends CourtInterval>(
  takenIntervals: Taken[],
  slot: CourtInterval,
): Taken | undefined {
  return takenIntervals.find(
    (taken) => taken.courtId === slot.courtId && doIntervalsOverlap(taken, slot),
  );
}

export function listFreeCourtIds(
  courts: VenueSetup['courts'],
  takenIntervals: CourtInterval[],
  interval: TimeInterval,
): string[] {
  const takenCourtIds = new Set(
    takenIntervals
      .filter((taken) => doIntervalsOverlap(taken, interval))
      .map((taken) => taken.courtId),
  );
  return courts.filter(({ id, active }) => active && !takenCourtIds.has(id)).map(({ id }) => id);
}

/** The intervals of `durationMin` on business day `date` that are open and have a price. */
function listPricedOptions(
  venue: VenueSetup,
  takenIntervals: CourtInterval[],
  date: PlainDate,
  durationMin: number,
): StartOption[] {
  return listOpenMinutes(venue.hours, getWeekday(date)).flatMap((startMinute) => {
    const interval = createInterval(createIndiaInstant(date, startMinute), durationMin);
    const { amountPaise } = quoteInterval(venue, interval);
    if (amountPaise === null) return [];
    const freeCourtIds = listFreeCourtIds(venue.courts, takenIntervals, interval);
    return { ...interval, amountPaise, freeCourtIds };
  });
}

/** The times on business day `date` at which a player's booking of `durationMin` could start. */
export function listStartOptions(
  venue: VenueSetup,
  takenIntervals: CourtInterval[],
  { date, durationMin, now }: { date: PlainDate; durationMin: number; now: Date },
): StartOption[] {
  return listPricedOptions(venue, takenIntervals, date, durationMin).filter(
    ({ start }) => !findStartProblem('app', start, now),
  );
}

/** The first time after `start`, on its business day, at which the desk could book a free court. */
export function findNextFreeStart(
  venue: VenueSetup,
  takenIntervals: CourtInterval[],
  { start, durationMin, now }: { start: Date; durationMin: number; now: Date },
): Date | null {
  const date = getBusinessDate(venue.hours, start);
  const freeOption = listPricedOptions(venue, takenIntervals, date, durationMin).find(
    (option) =>
      option.start > start &&
      option.freeCourtIds.length > 0 &&
      !findStartProblem('walkin', option.start, now),
  );
  return freeOption?.start ?? null;
}
