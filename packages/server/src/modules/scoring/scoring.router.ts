import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { matchSchema } from '../matches/matches.schemas';
import { correctResult } from './corrections.service';
import { getScoresheet, listScoresheets } from './scoresheets.service';
import {
  acknowledgementSchema,
  confirmationSchema,
  correctionSchema,
  deviceSchema,
  eventBatchSchema,
  scoresheetPageSchema,
  scoresheetQuerySchema,
  scoresheetSchema,
} from './scoring.schemas';
import { recordBatch, takeOverMatch } from './scoring.service';

export const scoringRoutes: Route[] = [
  defineRoute({
    operationId: 'recordRallies',
    method: 'post',
    path: '/matches/:id/rallies',
    summary: 'Append scoring events in order; a resent event has no effect',
    params: idParamsSchema,
    body: eventBatchSchema,
    response: acknowledgementSchema,
    handle: ({ context, userId, params, body }) =>
      recordBatch(context, params.id, { ...body, userId }),
  }),
  defineRoute({
    operationId: 'confirmResult',
    method: 'post',
    path: '/matches/:id/confirm',
    summary: 'Confirm the result and update the draw',
    params: idParamsSchema,
    body: confirmationSchema,
    response: acknowledgementSchema,
    handle: ({ context, userId, params, body: { lastSequence, ...header } }) =>
      recordBatch(context, params.id, {
        ...header,
        userId,
        firstSequence: lastSequence + 1,
        events: [{ type: 'confirm' }],
      }),
  }),
  defineRoute({
    operationId: 'takeOverMatch',
    method: 'post',
    path: '/matches/:id/takeover',
    summary: 'Make this device the one that scores a match',
    params: idParamsSchema,
    body: deviceSchema,
    response: scoresheetSchema,
    handle: async ({ context, userId, params, body }) => {
      await takeOverMatch(context, userId, params.id, body.deviceId);
      return getScoresheet(context, userId, params.id, body.deviceId);
    },
  }),
  defineRoute({
    operationId: 'correctResult',
    method: 'post',
    path: '/matches/:id/corrections',
    summary: 'Correct a confirmed result',
    params: idParamsSchema,
    body: correctionSchema,
    response: matchSchema,
    handle: ({ context, userId, params, body }) => correctResult(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'getScoresheet',
    method: 'get',
    path: '/matches/:id/scoresheet',
    summary: "Get a match's players and event log for court mode",
    params: idParamsSchema,
    query: deviceSchema,
    response: scoresheetSchema,
    handle: ({ context, userId, params, query }) =>
      getScoresheet(context, userId, params.id, query.deviceId),
  }),
  defineRoute({
    operationId: 'listScoresheets',
    method: 'get',
    path: '/me/scoresheets',
    summary: 'List the matches that I can score',
    query: scoresheetQuerySchema,
    response: scoresheetPageSchema,
    handle: ({ context, userId, query }) => listScoresheets(context, userId, query),
  }),
];
