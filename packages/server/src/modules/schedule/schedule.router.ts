import { z } from 'zod';
import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import type { LiveEventSource } from '../live/live.schemas';
import { assignmentRoutes } from './assignments.router';
import { playerTournamentSchema } from './next-matches.schemas';
import { listNextMatches } from './next-matches.service';
import {
  callMatch,
  changeScheduleSettings,
  moveMatch,
  resetQueueOrder,
  setMatchHeld,
} from './queue-controls.service';
import {
  callInputSchema,
  holdInputSchema,
  queueIndexSchema,
  scheduleSchema,
  settingsChangeSchema,
} from './schedule.schemas';
import { getSchedule, getVisibleSchedule } from './schedule.service';

export const scheduleRoutes: Route[] = [
  ...assignmentRoutes,
  defineGuestRoute({
    operationId: 'getSchedule',
    method: 'get',
    path: '/tournaments/:id/schedule',
    summary: "Get a tournament's court queue and estimates",
    params: idParamsSchema,
    response: scheduleSchema,
    handle: ({ context, viewerId, params }) => getVisibleSchedule(context, viewerId, params.id),
  }),
  defineRoute({
    operationId: 'changeScheduleSettings',
    method: 'patch',
    path: '/tournaments/:id/schedule',
    summary: 'Change automatic calling, the minimum rest or the daily start time',
    params: idParamsSchema,
    body: settingsChangeSchema,
    handle: ({ context, userId, params, body }) =>
      changeScheduleSettings(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'resetQueueOrder',
    method: 'delete',
    path: '/tournaments/:id/schedule/order',
    summary: 'Return the queue to its automatic order',
    params: idParamsSchema,
    handle: ({ context, userId, params }) => resetQueueOrder(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'callMatch',
    method: 'post',
    path: '/matches/:id/call',
    summary: 'Call a match to a free court',
    params: idParamsSchema,
    body: callInputSchema,
    handle: ({ context, userId, params, body }) => callMatch(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'setMatchHeld',
    method: 'put',
    path: '/matches/:id/hold',
    summary: 'Hold a match, taking back its call, or release it',
    params: idParamsSchema,
    body: holdInputSchema,
    handle: ({ context, userId, params, body }) =>
      setMatchHeld(context, userId, params.id, body.isHeld),
  }),
  defineRoute({
    operationId: 'moveMatch',
    method: 'put',
    path: '/matches/:id/queue-index',
    summary: 'Move a match within the queue',
    params: idParamsSchema,
    body: queueIndexSchema,
    handle: ({ context, userId, params, body }) =>
      moveMatch(context, userId, params.id, body.index),
  }),
  defineRoute({
    operationId: 'listNextMatches',
    method: 'get',
    path: '/me/next-matches',
    summary: "List the user's current tournaments, each with their next match",
    response: z.array(playerTournamentSchema),
    handle: ({ context, userId }) => listNextMatches(context, userId),
  }),
];

export const scheduleEventSources: LiveEventSource[] = [
  { type: 'schedule.updated', record: scheduleSchema, loadRecord: getSchedule },
];
