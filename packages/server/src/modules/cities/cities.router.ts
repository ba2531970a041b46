import { z } from 'zod';
import { defineGuestRoute, type Route } from '../../http/route';
import { cityQuerySchema, citySchema } from './cities.schemas';
import { searchCities } from './cities.service';

export const cityRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'searchCities',
    method: 'get',
    path: '/cities',
    summary: 'Find cities by current or former name',
    query: cityQuerySchema,
    response: z.array(citySchema),
    handle: ({ query }) => searchCities(query.q),
  }),
];
