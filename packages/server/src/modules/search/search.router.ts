import { defineGuestRoute, type Route } from '../../http/route';
import { searchQuerySchema, searchResultsSchema } from './search.schemas';
import { searchPlaces } from './search.service';

export const searchRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'searchPlaces',
    method: 'get',
    path: '/search',
    summary: 'Find venues, cities and areas by name',
    query: searchQuerySchema,
    response: searchResultsSchema,
    handle: ({ context, query }) => searchPlaces(context, query),
  }),
];
