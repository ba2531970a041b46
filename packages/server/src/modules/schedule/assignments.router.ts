import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { courtChangeSchema, courtParamsSchema, matchAssignmentSchema } from './assignments.schemas';
import { assignMatch, changeCourt } from './assignments.service';

export const assignmentRoutes: Route[] = [
  defineRoute({
    operationId: 'assignMatch',
    method: 'patch',
    path: '/matches/:id/assignment',
    summary: 'Assign a match to a court or a scorer',
    params: idParamsSchema,
    body: matchAssignmentSchema,
    handle: ({ context, userId, params, body }) => assignMatch(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'changeTournamentCourt',
    method: 'patch',
    path: '/tournaments/:id/courts/:courtId',
    summary: 'Assign a scorer to a court, or close or reopen the court',
    params: courtParamsSchema,
    body: courtChangeSchema,
    handle: ({ context, userId, params, body }) =>
      changeCourt(context, userId, { tournamentId: params.id, courtId: params.courtId }, body),
  }),
];
