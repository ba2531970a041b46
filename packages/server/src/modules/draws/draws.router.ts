import { createPageSchema } from '../../http/pagination';
import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import type { LiveEventSource } from '../live/live.schemas';
import { editDraw, previewDrawEdit } from './draw-edits.service';
import {
  drawEditInputSchema,
  drawPreviewInputSchema,
  drawPreviewSchema,
  drawSchema,
  podiumSchema,
  standingsSchema,
} from './draws.schemas';
import { getDraw, getPodium, getStandings, requireVisibleCategory } from './draws.service';
import { finishTournament } from './finish.service';
import { historyItemSchema, historyQuerySchema } from './history.schemas';
import { listHistory } from './history.service';

export const drawRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'getDraw',
    method: 'get',
    path: '/categories/:id/draw',
    summary: "Get a category's pools and bracket",
    params: idParamsSchema,
    response: drawSchema,
    handle: async ({ context, viewerId, params }) => {
      await requireVisibleCategory(context, viewerId, params.id);
      return getDraw(context, params.id);
    },
  }),
  defineRoute({
    operationId: 'previewDrawEdit',
    method: 'post',
    path: '/categories/:id/draw/preview',
    summary: 'List what an edit would change, without saving it',
    params: idParamsSchema,
    body: drawPreviewInputSchema,
    response: drawPreviewSchema,
    handle: ({ context, userId, params, body }) =>
      previewDrawEdit(context, userId, params.id, body.edit),
  }),
  defineRoute({
    operationId: 'editDraw',
    method: 'put',
    path: '/categories/:id/draw',
    summary: "Generate or edit a category's draw",
    params: idParamsSchema,
    body: drawEditInputSchema,
    response: drawSchema,
    handle: ({ context, userId, params, body }) => editDraw(context, userId, params.id, body),
  }),
  defineGuestRoute({
    operationId: 'getStandings',
    method: 'get',
    path: '/categories/:id/standings',
    summary: "Get the tables of a category's pools",
    params: idParamsSchema,
    response: standingsSchema,
    handle: async ({ context, viewerId, params }) => {
      await requireVisibleCategory(context, viewerId, params.id);
      return getStandings(context, params.id);
    },
  }),
  defineGuestRoute({
    operationId: 'getPodium',
    method: 'get',
    path: '/categories/:id/podium',
    summary: "Get the places of a category's podium that are decided",
    params: idParamsSchema,
    response: podiumSchema,
    handle: async ({ context, viewerId, params }) => {
      await requireVisibleCategory(context, viewerId, params.id);
      return getPodium(context, params.id);
    },
  }),
  defineRoute({
    operationId: 'listDrawHistory',
    method: 'get',
    path: '/categories/:id/history',
    summary: "List who changed a category's draw and results, newest first",
    params: idParamsSchema,
    query: historyQuerySchema,
    response: createPageSchema(historyItemSchema),
    handle: ({ context, userId, params, query }) => listHistory(context, userId, params.id, query),
  }),
  defineRoute({
    operationId: 'finishTournament',
    method: 'post',
    path: '/tournaments/:id/finish',
    summary: 'Make the results final and award ranking points',
    params: idParamsSchema,
    handle: ({ context, userId, params }) => finishTournament(context, userId, params.id),
  }),
];

export const drawEventSources: LiveEventSource[] = [
  { type: 'draw.updated', record: drawSchema, loadRecord: getDraw },
  { type: 'standings.updated', record: standingsSchema, loadRecord: getStandings },
  { type: 'podium.updated', record: podiumSchema, loadRecord: getPodium },
];
