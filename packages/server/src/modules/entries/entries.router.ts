import { z } from 'zod';
import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { createDeskEntry } from './desk-entries.service';
import { deskEntryInputSchema } from './entries.schemas';
import { namedEntrySchema } from './entry-names.schemas';
import { listNamedEntries } from './entry-names.service';

export const entryRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'listNamedEntries',
    method: 'get',
    path: '/tournaments/:id/entries',
    summary: "List a tournament's entries with the names that the viewer may see",
    params: idParamsSchema,
    response: z.array(namedEntrySchema),
    handle: ({ context, viewerId, params }) => listNamedEntries(context, viewerId, params.id),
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
];
