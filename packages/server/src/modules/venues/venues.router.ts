import { createPageSchema } from '../../http/pagination';
import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { IMAGE_CONTENT_TYPE, imageQuerySchema } from '../images/images.schemas';
import { ownVenueQuerySchema, venueCardSchema, venueListQuerySchema } from './venue-list.schemas';
import { listVenues } from './venue-list.service';
import { readVenuePhoto } from './venue-photo.service';
import { venueSetupRoutes } from './venue-setup.router';
import { venueSchema } from './venues.schemas';
import { getVenue, listOwnVenues } from './venues.service';

export const venueRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'listVenues',
    method: 'get',
    path: '/venues',
    summary: 'List published venues by distance, or grouped by city',
    query: venueListQuerySchema,
    response: createPageSchema(venueCardSchema),
    handle: ({ context, query }) => listVenues(context, query),
  }),
  defineRoute({
    operationId: 'listOwnVenues',
    method: 'get',
    path: '/me/venues',
    summary: "List the user's venues by name, drafts included",
    query: ownVenueQuerySchema,
    response: createPageSchema(venueSchema),
    handle: ({ context, userId, query }) => listOwnVenues(context, userId, query),
  }),
  defineGuestRoute({
    operationId: 'getVenue',
    method: 'get',
    path: '/venues/:id',
    summary: 'Get a venue with its courts, hours and price rules',
    params: idParamsSchema,
    response: venueSchema,
    handle: ({ context, viewerId, params }) => getVenue(context, viewerId, params.id),
  }),
  defineGuestRoute({
    operationId: 'getVenuePhoto',
    method: 'get',
    path: '/venues/:id/photo',
    summary: "Get a venue's photo",
    params: idParamsSchema,
    query: imageQuerySchema,
    response: IMAGE_CONTENT_TYPE,
    handle: ({ context, viewerId, params, query }) =>
      readVenuePhoto(context, viewerId, params.id, query.size),
  }),
  ...venueSetupRoutes,
];
