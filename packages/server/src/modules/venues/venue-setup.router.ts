import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { venueEditSchema } from '../bookings/desk.schemas';
import { replaceVenuePhoto } from './venue-photo.service';
import * as setup from './venue-setup.service';
import { removeVenue } from './venues-erasure.service';
import * as schemas from './venues.schemas';
import { getVenue } from './venues.service';

export const venueSetupRoutes: Route[] = [
  defineRoute({
    operationId: 'createVenue',
    method: 'post',
    path: '/venues',
    summary: 'Create a draft venue',
    isIdempotent: true,
    body: schemas.venueInputSchema,
    status: 201,
    response: schemas.venueSchema,
    handle: async ({ context, userId, idempotencyKey, body }) => {
      const venueId = await setup.createVenue(context, { userId, idempotencyKey }, body);
      return getVenue(context, userId, venueId);
    },
  }),
  defineRoute({
    operationId: 'updateVenue',
    method: 'put',
    path: '/venues/:id',
    summary: "Replace a venue's name, address and location",
    params: idParamsSchema,
    body: schemas.venueInputSchema,
    response: venueEditSchema,
    handle: ({ context, userId, params, body }) =>
      setup.updateVenueDetails(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'removeVenue',
    method: 'delete',
    path: '/venues/:id',
    summary: 'Remove a venue and cancel its upcoming bookings',
    params: idParamsSchema,
    handle: ({ context, userId, params }) => removeVenue(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'changeVenueStatus',
    method: 'put',
    path: '/venues/:id/status',
    summary: 'Publish a venue whose checklist is complete, or unpublish it',
    params: idParamsSchema,
    body: z.object({ status: schemas.venueStatusSchema }),
    response: venueEditSchema,
    handle: ({ context, userId, params, body }) =>
      setup.changeVenueStatus(context, userId, params.id, body.status),
  }),
  defineRoute({
    operationId: 'replaceVenuePhoto',
    method: 'post',
    path: '/venues/:id/photo',
    summary: "Replace a venue's photo",
    params: idParamsSchema,
    uploadField: 'photo',
    response: schemas.venueSchema,
    handle: ({ context, userId, params, file }) =>
      replaceVenuePhoto(context, userId, params.id, file),
  }),
  defineRoute({
    operationId: 'replaceVenueHours',
    method: 'put',
    path: '/venues/:id/hours',
    summary: "Replace a venue's weekly opening hours",
    params: idParamsSchema,
    body: schemas.hoursInputSchema,
    response: venueEditSchema,
    handle: ({ context, userId, params, body }) =>
      setup.replaceHours(context, userId, params.id, body.hours),
  }),
  defineRoute({
    operationId: 'replacePriceRules',
    method: 'put',
    path: '/venues/:id/price-rules',
    summary: "Replace a venue's price rules",
    params: idParamsSchema,
    body: schemas.priceRulesInputSchema,
    response: venueEditSchema,
    handle: ({ context, userId, params, body }) =>
      setup.replacePriceRules(context, userId, params.id, body.priceRules),
  }),
  defineRoute({
    operationId: 'addVenueCourts',
    method: 'post',
    path: '/venues/:id/courts',
    summary: 'Add courts to a venue',
    params: idParamsSchema,
    body: schemas.newCourtsSchema,
    response: venueEditSchema,
    handle: ({ context, userId, params, body }) =>
      setup.addCourts(context, userId, params.id, body.courts),
  }),
  defineRoute({
    operationId: 'updateVenueCourt',
    method: 'put',
    path: '/venues/:id/courts/:courtId',
    summary: 'Rename, resurface, deactivate or reactivate a court',
    params: schemas.courtParamsSchema,
    body: schemas.courtInputSchema,
    response: venueEditSchema,
    handle: ({ context, userId, params, body }) =>
      setup.updateCourt(context, userId, params.id, { ...body, id: params.courtId }),
  }),
];
