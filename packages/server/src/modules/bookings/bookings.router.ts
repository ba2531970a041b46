import { createPageSchema } from '../../http/pagination';
import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { cancelBooking } from './booking-changes.service';
import * as schemas from './bookings.schemas';
import {
  createBooking,
  getAvailability,
  getBooking,
  getLatestContact,
  listOwnBookings,
} from './bookings.service';
import { venueDeskRoutes } from './desk.router';

export const bookingRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'getAvailability',
    method: 'get',
    path: '/venues/:id/availability',
    summary: "List the times at which a venue's courts are taken on one day",
    params: idParamsSchema,
    query: schemas.dateQuerySchema,
    response: schemas.availabilitySchema,
    handle: ({ context, viewerId, params, query }) =>
      getAvailability(context, viewerId, params.id, query.date),
  }),
  defineRoute({
    operationId: 'createBooking',
    method: 'post',
    path: '/bookings',
    summary: 'Book a court, to be paid at the venue',
    isIdempotent: true,
    body: schemas.bookingInputSchema,
    status: 201,
    response: schemas.bookingSchema,
    handle: async ({ context, userId, idempotencyKey, body }) =>
      getBooking(context, userId, await createBooking(context, { userId, idempotencyKey }, body)),
  }),
  defineRoute({
    operationId: 'listOwnBookings',
    method: 'get',
    path: '/me/bookings',
    summary: "List the user's upcoming bookings, or the completed and cancelled ones",
    query: schemas.bookingListQuerySchema,
    response: createPageSchema(schemas.bookingSchema),
    handle: ({ context, userId, query }) => listOwnBookings(context, userId, query),
  }),
  defineRoute({
    operationId: 'getBookingContact',
    method: 'get',
    path: '/me/booking-contact',
    summary: 'Get the contact details of the booking that the user made last',
    response: schemas.bookingContactSchema,
    handle: ({ context, userId }) => getLatestContact(context, userId),
  }),
  defineRoute({
    operationId: 'getBooking',
    method: 'get',
    path: '/bookings/:id',
    summary: "Get a booking, as its player or the venue's owner",
    params: idParamsSchema,
    response: schemas.bookingSchema,
    handle: ({ context, userId, params }) => getBooking(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'cancelBooking',
    method: 'post',
    path: '/bookings/:id/cancel',
    summary: "Cancel a booking: its player until it starts, the venue's owner at any time",
    params: idParamsSchema,
    body: schemas.cancellationSchema,
    response: schemas.bookingSchema,
    handle: async ({ context, userId, params, body }) => {
      await cancelBooking(context, userId, params.id, body);
      return getBooking(context, userId, params.id);
    },
  }),
  ...venueDeskRoutes,
];
