import type { PlainDate, TimeInterval } from '@shuttle-adda/domain';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api, getResponseBody } from '@/api/client';
import { useSendOnce } from '@/api/idempotency';
import { queryClient } from '@/api/query-client';
import type {
  BlockInput,
  DaySheet,
  DeskBooking,
  SeriesWeek,
  WalkInInput,
  WeeklyBookingInput,
} from '@/api/schema';
import { parseInterval } from '@/features/bookings/booking-labels';
import { bookingKeys } from '@/features/bookings/booking-queries';

export type SheetBooking = Omit<DeskBooking, keyof TimeInterval> & TimeInterval;
export type ParsedDaySheet = Pick<DaySheet, 'totals'> & { bookings: SheetBooking[] };
export type Series = Pick<WeeklyBookingInput, 'courtId' | 'start' | 'durationMin' | 'weekCount'>;

export type DeskRequest =
  | { kind: 'walkin'; body: WalkInInput }
  | { kind: 'weekly'; body: WeeklyBookingInput }
  | { kind: 'block'; body: BlockInput };

const DAY_SHEET_REFRESH_MS = 10_000;
const DAY_SHEETS_KEY = [...bookingKeys.all, 'day-sheet'];
const meta = { invalidates: [bookingKeys.all] };

function parseDaySheet({ bookings, totals }: DaySheet): ParsedDaySheet {
  return { bookings: bookings.map(parseInterval), totals };
}

/** Polls while its screen is in front, so that players' bookings appear by themselves. */
export function useDaySheet(id: string, date: PlainDate): UseQueryResult<ParsedDaySheet> {
  return useQuery({
    queryKey: [...DAY_SHEETS_KEY, id, date],
    queryFn: () =>
      getResponseBody(
        api.GET('/venues/{id}/day-sheet', { params: { path: { id }, query: { date } } }),
      ),
    select: parseDaySheet,
    refetchInterval: useIsFocused() && DAY_SHEET_REFRESH_MS,
  });
}

/** Idle while `series` is null. */
export function useSeriesPreview(id: string, series: Series | null): UseQueryResult<SeriesWeek[]> {
  return useQuery({
    queryKey: [...bookingKeys.all, 'series-preview', id, series],
    queryFn: series
      ? () =>
          getResponseBody(
            api.POST('/venues/{id}/weekly-bookings/preview', {
              params: { path: { id } },
              body: series,
            }),
          )
      : skipToken,
    meta: { isTransient: true },
  });
}

export function useCreateDeskBooking(id: string): UseMutationResult<unknown, Error, DeskRequest> {
  const sendOnce = useSendOnce();
  return useMutation({
    mutationFn: ({ kind, body }) =>
      sendOnce({ kind, body }, (header): Promise<unknown> => {
        const params = { path: { id }, header };
        if (kind === 'walkin')
          return getResponseBody(api.POST('/venues/{id}/walk-ins', { params, body }));
        if (kind === 'block')
          return getResponseBody(api.POST('/venues/{id}/blocks', { params, body }));
        return getResponseBody(api.POST('/venues/{id}/weekly-bookings', { params, body }));
      }),
    meta: { ...meta, showsOwnError: true },
  });
}

export function useMoveBooking(
  id: string,
): UseMutationResult<unknown, Error, Pick<DeskBooking, 'courtId' | 'start'>> {
  return useMutation({
    mutationFn: (body) =>
      getResponseBody(api.PUT('/bookings/{id}/slot', { params: { path: { id } }, body })),
    meta: { ...meta, showsOwnError: true },
  });
}

/** Shows a saved payment at once. The totals follow with the refetch, which can take long. */
function cachePayment(bookingId: string, isPaid: boolean): void {
  queryClient.setQueriesData<DaySheet>({ queryKey: DAY_SHEETS_KEY }, (sheet) => {
    if (!sheet?.bookings.some(({ id }) => id === bookingId)) return undefined;
    const bookings = sheet.bookings.map((booking) =>
      booking.id === bookingId ? { ...booking, isPaid } : booking,
    );
    return { ...sheet, bookings };
  });
}

export function useSetBookingPaid(id: string): UseMutationResult<unknown, Error, boolean> {
  return useMutation({
    mutationFn: (isPaid) =>
      getResponseBody(
        api.PUT('/bookings/{id}/payment', { params: { path: { id } }, body: { isPaid } }),
      ),
    onSuccess: (_result, isPaid) => cachePayment(id, isPaid),
    meta,
  });
}
