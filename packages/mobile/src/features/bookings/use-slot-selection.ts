import {
  getBusinessDate,
  listBookableDates,
  listStartOptions,
  MIN_APP_BOOKING_MINUTES,
  type PlainDate,
  type StartOption,
} from '@shuttle-adda/domain';
import type { QueryView } from '@/api/query-view';
import type { BookingInput, Venue, VenueCourt } from '@/api/schema';
import { useTakenIntervals } from './booking-queries';

/** What the player has tapped. It can name a time or court that has since been taken. */
export interface SlotChoice {
  date?: PlainDate;
  durationMin: number;
  startMs?: number;
  courtId?: string;
}

export const INITIAL_CHOICE: SlotChoice = { durationMin: MIN_APP_BOOKING_MINUTES };

export interface SlotSelection {
  dates: PlainDate[];
  date: PlainDate;
  durationMin: number;
  options: QueryView<StartOption[]>;
  freeCourts: VenueCourt[];
  /** The chosen time on the chosen court, or else on the first free one. */
  slot: (StartOption & { court: VenueCourt }) | null;
  /** The chosen time, if another booking, the clock or a new length has ruled it out. */
  unavailableStart: Date | null;
}

/**
 * Resolves `choice` against what can be booked now. `unansweredInput` is a request without a
 * response, which may itself have taken its court. That court counts as free, so that a retry
 * repeats the request instead of booking a second court.
 */
export function useSlotSelection(
  venue: Venue,
  choice: SlotChoice,
  now: Date,
  unansweredInput?: BookingInput,
): SlotSelection {
  const dates = listBookableDates(venue.hours, now);
  const hasTimesLeft = (date: PlainDate): boolean =>
    listStartOptions(venue, [], { date, now, ...INITIAL_CHOICE }).length > 0;
  const date =
    dates.find((date) => date === choice.date) ??
    dates.slice(0, 8).find(hasTimesLeft) ??
    getBusinessDate(venue.hours, now);

  const { data, error, isPaused, refetch } = useTakenIntervals(venue.id, date);
  const taken = data?.filter(
    ({ courtId, start }) =>
      courtId !== unansweredInput?.courtId || start.toISOString() !== unansweredInput.start,
  );
  const options =
    taken && listStartOptions(venue, taken, { date, now, durationMin: choice.durationMin });
  const option = options?.find(({ start }) => start.getTime() === choice.startMs);
  const freeCourts = venue.courts.filter(({ id }) => option?.freeCourtIds.includes(id));
  const court = freeCourts.find(({ id }) => id === choice.courtId) ?? freeCourts[0];
  const slot = option && court ? { ...option, court } : null;
  return {
    dates,
    date,
    durationMin: choice.durationMin,
    options: { data: options, error, isPaused, refetch },
    freeCourts,
    slot,
    unavailableStart: options && !slot && choice.startMs ? new Date(choice.startMs) : null,
  };
}
