import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { moveBooking, setBookingPaid } from './booking-changes.service';
import { dateQuerySchema } from './bookings.schemas';
import { getDaySheet } from './day-sheet.service';
import { createBlocks, createSeries, createWalkIn, previewSeries } from './desk-bookings.service';
import * as schemas from './desk.schemas';

const CREATION = {
  method: 'post',
  params: idParamsSchema,
  isIdempotent: true,
  status: 201,
  response: z.object({ id: idSchema.describe('The first of the new bookings.') }),
} as const;

export const venueDeskRoutes: Route[] = [
  defineRoute({
    operationId: 'getDaySheet',
    method: 'get',
    path: '/venues/:id/day-sheet',
    summary: "Get a day's bookings and totals",
    params: idParamsSchema,
    query: dateQuerySchema,
    response: schemas.daySheetSchema,
    handle: ({ context, userId, params, query }) =>
      getDaySheet(context, userId, params.id, query.date),
  }),
  defineRoute({
    ...CREATION,
    operationId: 'createWalkIn',
    path: '/venues/:id/walk-ins',
    summary: 'Add a walk-in',
    body: schemas.walkInInputSchema,
    handle: async ({ context, userId, idempotencyKey, params, body }) => ({
      id: await createWalkIn(context, { userId, idempotencyKey }, params.id, body),
    }),
  }),
  defineRoute({
    ...CREATION,
    operationId: 'createBlocks',
    path: '/venues/:id/blocks',
    summary: 'Block courts, for maintenance or a holiday',
    body: schemas.blockInputSchema,
    handle: async ({ context, userId, idempotencyKey, params, body }) => ({
      id: await createBlocks(context, { userId, idempotencyKey }, params.id, body),
    }),
  }),
  defineRoute({
    ...CREATION,
    operationId: 'createWeeklyBooking',
    path: '/venues/:id/weekly-bookings',
    summary: 'Book the same court and time for several weeks',
    body: schemas.weeklyBookingInputSchema,
    handle: async ({ context, userId, idempotencyKey, params, body }) => ({
      id: await createSeries(context, { userId, idempotencyKey }, params.id, body),
    }),
  }),
  defineRoute({
    operationId: 'previewWeeklyBooking',
    method: 'post',
    path: '/venues/:id/weekly-bookings/preview',
    summary: 'List the weeks of a weekly booking with their conflicts, without saving it',
    params: idParamsSchema,
    body: schemas.seriesSchema,
    response: z.array(schemas.seriesWeekSchema),
    handle: ({ context, userId, params, body }) => previewSeries(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'moveBooking',
    method: 'put',
    path: '/bookings/:id/slot',
    summary: 'Move a booking to another court or time, keeping its length and amount',
    params: idParamsSchema,
    body: schemas.moveSchema,
    handle: ({ context, userId, params, body }) => moveBooking(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'setBookingPaid',
    method: 'put',
    path: '/bookings/:id/payment',
    summary: 'Mark a booking as paid or due',
    params: idParamsSchema,
    body: z.object({ isPaid: z.boolean() }),
    handle: ({ context, userId, params, body }) =>
      setBookingPaid(context, userId, params.id, body.isPaid),
  }),
];
