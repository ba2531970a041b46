import { z } from 'zod';
import { createPageSchema } from '../../http/pagination';
import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { deskRoutes } from './desk.router';
import {
  entryInputSchema,
  entrySchema,
  ownEntriesQuerySchema,
  partnerInputSchema,
} from './entries.schemas';
import { createEntry } from './entries.service';
import { namedEntrySchema } from './entry-names.schemas';
import { listNamedEntries } from './entry-names.service';
import { getEntry, listOwnEntries } from './entry-views.service';
import { acceptInvitation, leaveEntry, setPartner } from './partners.service';
import { paymentRoutes } from './payments.router';
import { withdrawEntry } from './withdrawals.service';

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
    operationId: 'listOwnEntries',
    method: 'get',
    path: '/me/entries',
    summary: "List the user's entries and invitations",
    query: ownEntriesQuerySchema,
    response: createPageSchema(entrySchema),
    handle: ({ context, userId, query }) => listOwnEntries(context, userId, query),
  }),
  defineRoute({
    operationId: 'createEntry',
    method: 'post',
    path: '/entries',
    summary: 'Enter a category',
    isIdempotent: true,
    body: entryInputSchema,
    status: 201,
    response: entrySchema,
    handle: async ({ context, userId, idempotencyKey, body }) =>
      getEntry(context, userId, await createEntry(context, { userId, idempotencyKey }, body)),
  }),
  defineRoute({
    operationId: 'getEntry',
    method: 'get',
    path: '/entries/:id',
    summary: 'Get an entry as one of its players or its organiser',
    params: idParamsSchema,
    response: entrySchema,
    handle: ({ context, userId, params }) => getEntry(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'setPartner',
    method: 'put',
    path: '/entries/:id/partner',
    summary: 'Add or replace the partner of a doubles entry',
    params: idParamsSchema,
    body: partnerInputSchema,
    handle: ({ context, userId, params, body }) =>
      setPartner(context, userId, params.id, body.partner),
  }),
  defineRoute({
    operationId: 'acceptInvitation',
    method: 'post',
    path: '/entries/:id/accept',
    summary: 'Accept being added to an entry',
    params: idParamsSchema,
    handle: ({ context, userId, params }) => acceptInvitation(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'leaveEntry',
    method: 'post',
    path: '/entries/:id/decline',
    summary: 'Decline being added to an entry, or leave a pair before the draw',
    params: idParamsSchema,
    handle: ({ context, userId, params }) => leaveEntry(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'withdrawEntry',
    method: 'post',
    path: '/entries/:id/withdraw',
    summary: 'Withdraw an entry',
    params: idParamsSchema,
    handle: ({ context, userId, params }) => withdrawEntry(context, userId, params.id),
  }),
  ...paymentRoutes,
  ...deskRoutes,
];
