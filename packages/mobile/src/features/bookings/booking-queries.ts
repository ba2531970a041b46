import type { CourtInterval, PlainDate } from '@shuttle-adda/domain';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api, getResponseBody } from '@/api/client';
import { useSendOnce } from '@/api/idempotency';
import { usePagedQuery, type PagedQuery } from '@/api/paging';
import { queryClient } from '@/api/query-client';
import type { Availability, Booking, BookingContact, BookingInput } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';
import type { Period } from '@/components/period-list-screen';
import { venueKeys } from '@/features/venues/venue-queries';
import { parseInterval } from './booking-labels';

const AVAILABILITY_REFRESH_MS = 30_000;

// These keys start with the venues' prefix, because editing a venue changes what they hold.
const BOOKINGS_KEY = [...venueKeys.all, 'bookings'];

export const bookingKeys = {
  all: BOOKINGS_KEY,
  contact: [...BOOKINGS_KEY, 'contact'],
  list: (period: Period) => [...BOOKINGS_KEY, 'list', period],
  detail: (id: string) => [...BOOKINGS_KEY, 'detail', id],
  availability: (venueId: string, date: PlainDate) => [...BOOKINGS_KEY, 'taken', venueId, date],
};

function selectTakenIntervals({ taken }: Availability): CourtInterval[] {
  return taken.map(parseInterval);
}

export function useTakenIntervals(id: string, date: PlainDate): UseQueryResult<CourtInterval[]> {
  return useQuery({
    queryKey: bookingKeys.availability(id, date),
    queryFn: () =>
      getResponseBody(
        api.GET('/venues/{id}/availability', { params: { path: { id }, query: { date } } }),
      ),
    select: selectTakenIntervals,
    refetchInterval: useIsFocused() && AVAILABILITY_REFRESH_MS,
  });
}

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({
    queryKey: bookingKeys.detail(id),
    queryFn: () => getResponseBody(api.GET('/bookings/{id}', { params: { path: { id } } })),
  });
}

export function useOwnBookings(period: Period): PagedQuery<Booking> {
  return usePagedQuery({
    queryKey: bookingKeys.list(period),
    fetchPage: (cursor) =>
      getResponseBody(api.GET('/me/bookings', { params: { query: { period, cursor } } })),
  });
}

/** The contact details of the player's last booking. */
export function useLatestContact(): UseQueryResult<BookingContact> {
  return useQuery({
    queryKey: bookingKeys.contact,
    queryFn: () => getResponseBody(api.GET('/me/booking-contact')),
    enabled: useIsSignedIn(),
  });
}

function cacheBooking(booking: Booking): void {
  queryClient.setQueryData(bookingKeys.detail(booking.id), booking);
}

export function useCreateBooking(): UseMutationResult<Booking, Error, BookingInput> {
  const sendOnce = useSendOnce();
  return useMutation({
    mutationFn: (body) =>
      sendOnce(body, (header) =>
        getResponseBody(api.POST('/bookings', { params: { header }, body })),
      ),
    onSuccess(booking) {
      const { contactName, contactPhone } = booking;
      cacheBooking(booking);
      queryClient.setQueryData(bookingKeys.contact, { contactName, contactPhone });
    },
    // A refusal can mean new prices or hours, so the venue is refetched too.
    meta: { invalidates: [venueKeys.all] },
  });
}

export function useCancelBooking(
  id: string,
): UseMutationResult<Booking, Error, { reason?: string; includeFollowing?: boolean }> {
  return useMutation({
    mutationFn: (body) =>
      getResponseBody(api.POST('/bookings/{id}/cancel', { params: { path: { id } }, body })),
    onSuccess: cacheBooking,
    meta: { invalidates: [bookingKeys.all] },
  });
}
