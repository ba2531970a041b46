import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { scanPass, setCheckedIn } from './check-in.service';
import {
  accountLinkSchema,
  checkInSchema,
  deskEntryInputSchema,
  deskEntrySchema,
  passScanResultSchema,
  passScanSchema,
  placeholderNameSchema,
} from './desk.schemas';
import { listDeskEntries } from './desk.service';
import { createDeskEntry } from './entries.service';
import { linkPlaceholder, renamePlaceholder } from './placeholders.service';

export const deskRoutes: Route[] = [
  defineRoute({
    operationId: 'listDeskEntries',
    method: 'get',
    path: '/tournaments/:id/desk-entries',
    summary: 'List every entry with its payment, duplicates and refund, for the organiser',
    params: idParamsSchema,
    response: z.array(deskEntrySchema),
    handle: ({ context, userId, params }) => listDeskEntries(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'createDeskEntry',
    method: 'post',
    path: '/desk-entries',
    summary: 'Add an approved entry that was paid in cash',
    isIdempotent: true,
    body: deskEntryInputSchema,
    status: 201,
    response: z.object({ id: idSchema }),
    handle: async ({ context, userId, idempotencyKey, body }) => ({
      id: await createDeskEntry(context, { userId, idempotencyKey }, body),
    }),
  }),
  defineRoute({
    operationId: 'setCheckedIn',
    method: 'post',
    path: '/tournaments/:id/check-ins',
    summary: 'Check approved entries in, or undo their check-in',
    params: idParamsSchema,
    body: checkInSchema,
    handle: ({ context, userId, params, body }) => setCheckedIn(context, userId, params.id, body),
  }),
  defineRoute({
    operationId: 'scanPass',
    method: 'post',
    path: '/tournaments/:id/pass-scans',
    summary: 'Check in the entry of a scanned QR pass',
    params: idParamsSchema,
    body: passScanSchema,
    response: passScanResultSchema,
    handle: ({ context, userId, params, body }) => scanPass(context, userId, params.id, body.text),
  }),
  defineRoute({
    operationId: 'linkPlaceholder',
    method: 'put',
    path: '/placeholders/:id/account',
    summary: 'Link a player who was entered by name to an account',
    params: idParamsSchema,
    body: accountLinkSchema,
    handle: ({ context, userId, params, body }) =>
      linkPlaceholder(context, userId, params.id, body.username),
  }),
  defineRoute({
    operationId: 'renamePlaceholder',
    method: 'patch',
    path: '/placeholders/:id',
    summary: 'Correct the name of a player without an account',
    params: idParamsSchema,
    body: placeholderNameSchema,
    handle: ({ context, userId, params, body }) =>
      renamePlaceholder(context, userId, params.id, body.name),
  }),
];
