import { createPageSchema } from '../../http/pagination';
import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { awardQuerySchema, awardSchema } from './awards.schemas';
import { listAwards } from './awards.service';
import {
  boardQuerySchema,
  ownRankSchema,
  rankingQuerySchema,
  rankingRowSchema,
} from './rankings.schemas';
import { getOwnRank, listRankings } from './rankings.service';

export const rankingRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'listRankings',
    method: 'get',
    path: '/rankings',
    summary: 'List the ranking of one level in India, a state or a city',
    query: rankingQuerySchema,
    response: createPageSchema(rankingRowSchema),
    handle: ({ context, viewerId, query }) => listRankings(context, viewerId, query),
  }),
  defineRoute({
    operationId: 'getOwnRank',
    method: 'get',
    path: '/me/rank',
    summary: "Get the signed-in user's rank in one ranking",
    query: boardQuerySchema,
    response: ownRankSchema,
    handle: ({ context, userId, query }) => getOwnRank(context, userId, query),
  }),
  defineGuestRoute({
    operationId: 'listAwards',
    method: 'get',
    path: '/players/:id/awards',
    summary: "List a player's unexpired ranking points by tournament",
    params: idParamsSchema,
    query: awardQuerySchema,
    response: createPageSchema(awardSchema),
    handle: ({ context, viewerId, params, query }) =>
      listAwards(context, viewerId, params.id, query),
  }),
];
