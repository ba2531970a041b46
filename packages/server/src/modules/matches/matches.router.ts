import { z } from 'zod';
import { defineGuestRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import type { LiveEventSource } from '../live/live.schemas';
import { getVisibleTournament } from '../tournaments/tournament-access.service';
import { matchSchema } from './matches.schemas';
import { findMatch, getMatch, listMatches } from './matches.service';

export const matchRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'listMatches',
    method: 'get',
    path: '/tournaments/:id/matches',
    summary: "List a tournament's matches",
    params: idParamsSchema,
    response: z.array(matchSchema),
    handle: async ({ context, viewerId, params }) => {
      await getVisibleTournament(context, viewerId, params.id);
      return listMatches(context, { tournamentId: params.id });
    },
  }),
  defineGuestRoute({
    operationId: 'getMatch',
    method: 'get',
    path: '/matches/:id',
    summary: 'Get a match',
    params: idParamsSchema,
    response: matchSchema,
    handle: ({ context, params }) => getMatch(context, params.id),
  }),
];

export const matchEventSources: LiveEventSource[] = [
  { type: 'match.updated', record: matchSchema, loadRecord: findMatch },
];
