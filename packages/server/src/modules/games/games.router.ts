import { createPageSchema } from '../../http/pagination';
import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { cancelGame, createGame, updateGame } from './game-hosting.service';
import { joinGame, leaveGame } from './game-players.service';
import {
  gameFilterSchema,
  gameInputSchema,
  gameSchema,
  gameSummarySchema,
  joinedGamesQuerySchema,
} from './games.schemas';
import { getGame, listGames, listJoinedGames } from './games.service';

/** Declares a repeatable action without a body, which answers with the changed game. */
function defineGameAction(
  route: Pick<Route, 'operationId' | 'path' | 'summary'>,
  runAction: typeof joinGame,
): Route {
  return defineRoute({
    ...route,
    method: 'post',
    params: idParamsSchema,
    response: gameSchema,
    handle: async ({ context, userId, params }) => {
      await runAction(context, userId, params.id);
      return getGame(context, userId, params.id);
    },
  });
}

export const gameRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'listGames',
    method: 'get',
    path: '/games',
    summary: 'List upcoming games by distance or by date',
    query: gameFilterSchema,
    response: createPageSchema(gameSummarySchema),
    handle: ({ context, viewerId, query }) => listGames(context, viewerId, query),
  }),
  defineRoute({
    operationId: 'listJoinedGames',
    method: 'get',
    path: '/me/games',
    summary: 'List the games that the user hosts or has joined',
    query: joinedGamesQuerySchema,
    response: createPageSchema(gameSummarySchema),
    handle: ({ context, userId, query }) => listJoinedGames(context, userId, query),
  }),
  defineGuestRoute({
    operationId: 'getGame',
    method: 'get',
    path: '/games/:id',
    summary: 'Get a game with all its players',
    params: idParamsSchema,
    response: gameSchema,
    handle: ({ context, viewerId, params }) => getGame(context, viewerId, params.id),
  }),
  defineRoute({
    operationId: 'createGame',
    method: 'post',
    path: '/games',
    summary: 'Create a game, with the host in its first slot',
    isIdempotent: true,
    body: gameInputSchema,
    status: 201,
    response: gameSchema,
    handle: async ({ context, userId, idempotencyKey, body }) => {
      const gameId = await createGame(context, { userId, idempotencyKey }, body);
      return getGame(context, userId, gameId);
    },
  }),
  defineRoute({
    operationId: 'updateGame',
    method: 'put',
    path: '/games/:id',
    summary: "Replace a game's details and notify its players",
    params: idParamsSchema,
    body: gameInputSchema,
    response: gameSchema,
    handle: async ({ context, userId, params, body }) => {
      await updateGame(context, userId, params.id, body);
      return getGame(context, userId, params.id);
    },
  }),
  defineGameAction(
    { operationId: 'joinGame', path: '/games/:id/join', summary: 'Take a free slot' },
    joinGame,
  ),
  defineGameAction(
    { operationId: 'leaveGame', path: '/games/:id/leave', summary: 'Give up a slot' },
    leaveGame,
  ),
  defineGameAction(
    { operationId: 'cancelGame', path: '/games/:id/cancel', summary: 'Cancel a game, as its host' },
    cancelGame,
  ),
];
