import { defineGuestRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { IMAGE_CONTENT_TYPE, imageQuerySchema } from '../images/images.schemas';
import { playerPageSchema } from './player-page.schemas';
import { getPlayerPage } from './player-page.service';
import { readPlayerPhoto } from './players.service';

export const playerRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'getPlayerPage',
    method: 'get',
    path: '/players/:id',
    summary: "Get a player's profile, ranks, titles and recent results",
    params: idParamsSchema,
    response: playerPageSchema,
    handle: ({ context, viewerId, params }) => getPlayerPage(context, viewerId, params.id),
  }),
  defineGuestRoute({
    operationId: 'getPlayerPhoto',
    method: 'get',
    path: '/players/:id/photo',
    summary: "Get a player's photo",
    params: idParamsSchema,
    query: imageQuerySchema,
    response: IMAGE_CONTENT_TYPE,
    handle: ({ context, viewerId, params, query }) =>
      readPlayerPhoto(context, viewerId, params.id, query.size),
  }),
];
