import { Redirect } from 'expo-router';
import AddBookingRoute from '@/app/venues/[id]/add-booking';
import VenueDeskRoute from '@/app/venues/[id]/desk';
import { mockApi } from './mock-api';
import { renderScreen, signIn } from './render-screen';
import { buildDaySheet, buildDeskBooking, buildVenue } from './venue-builders';

export const SHEET_ROUTE = 'GET /venues/venue-1/day-sheet';
export const SAVED_EDIT = {
  venue: buildVenue({ isOwner: true }),
  affectedCount: 0,
  affectedBookings: [],
};

/** Opens the desk as its owner, with `bookings` on today's sheet. */
export function renderDesk(venueOverrides = {}, bookings = [buildDeskBooking()]) {
  signIn();
  mockApi({
    'GET /venues/venue-1': buildVenue({ isOwner: true, ...venueOverrides }),
    [SHEET_ROUTE]: ({ query }) => buildDaySheet(query.date === '2027-01-10' ? bookings : []),
  });
  return renderScreen(<Redirect href="/venues/venue-1/desk" />, {
    'venues/[id]/desk': VenueDeskRoute,
    'venues/[id]/add-booking': AddBookingRoute,
  });
}
