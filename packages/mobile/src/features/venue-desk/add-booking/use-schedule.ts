import {
  createInterval,
  findNextFreeStart,
  findOpeningSlot,
  findStartProblem,
  listFreeCourtIds,
  quoteInterval,
} from '@shuttle-adda/domain';
import { useState } from 'react';
import type { Venue } from '@/api/schema';
import { useNow } from '@/platform/use-now';
import { useDaySheet } from '../desk-queries';
import { createSlotValues, getSlotStart, type SlotValues } from '../slot-fields';
import type { BookingKind } from './add-booking-form';

const DEFAULT_DURATION_MIN = 60;
const DEFAULT_WEEK_COUNT = 8;

interface ScheduleValues extends SlotValues {
  durationMin: number;
  weekCount: number;
}

export interface Schedule {
  values: ScheduleValues;
  change: (values: Partial<ScheduleValues>) => void;
  /** Null while the time or the court is incomplete. */
  slot: { start: string; durationMin: number; courtId: string } | null;
  listedPaise: number | null;
  /** Why the time cannot be booked, as far as the app can tell without the server. */
  problem: string | null;
  /** With a `problem`, the next start on that day that has none. */
  nextFreeStart: Date | null;
}

/** The time and courts of a new desk booking. Until a court is chosen, the first free one is used. */
export function useSchedule(
  venue: Venue,
  kind: BookingKind,
  initial: { at: Date | null; courtId?: string },
): Schedule {
  const now = useNow();
  const [chosen, setChosen] = useState<ScheduleValues>(() => ({
    ...createSlotValues(venue, findOpeningSlot(venue.hours, initial.at ?? now), initial.courtId),
    durationMin: DEFAULT_DURATION_MIN,
    weekCount: DEFAULT_WEEK_COUNT,
  }));
  const { durationMin } = chosen;
  const start = getSlotStart(venue, chosen);
  const interval = start && createInterval(start, durationMin);
  const bookings = useDaySheet(venue.id, chosen.date).data?.bookings ?? [];

  const freeCourtIds = interval ? listFreeCourtIds(venue.courts, bookings, interval) : [];
  const candidateIds = chosen.courtIds.length > 0 ? chosen.courtIds : freeCourtIds.slice(0, 1);
  const courtIds = kind === 'block' ? candidateIds : candidateIds.slice(0, 1);
  const [courtId] = courtIds;

  const quote = interval && kind !== 'block' ? quoteInterval(venue, interval) : null;
  const timeProblem = (start && findStartProblem(kind, start, now)) ?? quote?.problem;
  const courtProblem = start && !courtId ? 'Every court is taken at that time.' : null;
  const problem = timeProblem?.message ?? courtProblem;
  return {
    values: { ...chosen, courtIds },
    change: (values) => setChosen({ ...chosen, ...values }),
    slot: start && courtId ? { start: start.toISOString(), durationMin, courtId } : null,
    listedPaise: quote?.amountPaise ?? null,
    problem,
    nextFreeStart:
      start && problem ? findNextFreeStart(venue, bookings, { start, durationMin, now }) : null,
  };
}
