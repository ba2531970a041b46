import { createPageSchema } from '../../http/pagination';
import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import type { LiveEventSource } from '../live/live.schemas';
import { createTournament, deleteDraft, updateTournament } from './tournament-setup.service';
import {
  cancelTournament,
  changeEntryStatus,
  findTournamentState,
} from './tournament-status.service';
import {
  statusChangeSchema,
  tournamentFilterSchema,
  tournamentInputSchema,
  tournamentPageQuerySchema,
  tournamentSchema,
  tournamentStateSchema,
  tournamentSummarySchema,
} from './tournaments.schemas';
import { getTournament, listOrganisedTournaments, listTournaments } from './tournaments.service';

export const tournamentRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'listTournaments',
    method: 'get',
    path: '/tournaments',
    summary: 'List published tournaments by date, category, fee and prize',
    query: tournamentFilterSchema,
    response: createPageSchema(tournamentSummarySchema),
    handle: ({ context, query }) => listTournaments(context, query),
  }),
  defineRoute({
    operationId: 'listOrganisedTournaments',
    method: 'get',
    path: '/me/tournaments',
    summary: 'List the tournaments that the user organises, latest first',
    query: tournamentPageQuerySchema,
    response: createPageSchema(tournamentSummarySchema),
    handle: ({ context, userId, query }) => listOrganisedTournaments(context, userId, query),
  }),
  defineGuestRoute({
    operationId: 'getTournament',
    method: 'get',
    path: '/tournaments/:id',
    summary: 'Get a tournament with its categories and courts',
    params: idParamsSchema,
    response: tournamentSchema,
    handle: ({ context, viewerId, params }) => getTournament(context, viewerId, params.id),
  }),
  defineRoute({
    operationId: 'createTournament',
    method: 'post',
    path: '/tournaments',
    summary: 'Create a draft tournament',
    isIdempotent: true,
    body: tournamentInputSchema,
    status: 201,
    response: tournamentSchema,
    handle: async ({ context, userId, idempotencyKey, body }) => {
      const tournamentId = await createTournament(context, { userId, idempotencyKey }, body);
      return getTournament(context, userId, tournamentId);
    },
  }),
  defineRoute({
    operationId: 'updateTournament',
    method: 'put',
    path: '/tournaments/:id',
    summary: "Replace a tournament's settings, courts and categories",
    params: idParamsSchema,
    body: tournamentInputSchema,
    response: tournamentSchema,
    handle: async ({ context, userId, params, body }) => {
      await updateTournament(context, userId, params.id, body);
      return getTournament(context, userId, params.id);
    },
  }),
  defineRoute({
    operationId: 'deleteDraftTournament',
    method: 'delete',
    path: '/tournaments/:id',
    summary: 'Delete a draft',
    params: idParamsSchema,
    handle: ({ context, userId, params }) => deleteDraft(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'changeTournamentStatus',
    method: 'put',
    path: '/tournaments/:id/status',
    summary: 'Publish a tournament, or close or reopen its entries',
    params: idParamsSchema,
    body: statusChangeSchema,
    handle: ({ context, userId, params, body }) =>
      changeEntryStatus(context, userId, params.id, body.status),
  }),
  defineRoute({
    operationId: 'cancelTournament',
    method: 'post',
    path: '/tournaments/:id/cancel',
    summary: 'Cancel a tournament, keeping its results',
    params: idParamsSchema,
    handle: ({ context, userId, params }) => cancelTournament(context, userId, params.id),
  }),
];

export const tournamentEventSources: LiveEventSource[] = [
  { type: 'tournament.updated', record: tournamentStateSchema, loadRecord: findTournamentState },
];
