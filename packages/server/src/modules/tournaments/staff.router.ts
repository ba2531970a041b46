import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import { staffInputSchema, staffMemberSchema, staffParamsSchema } from './staff.schemas';
import { addScorer, listStaff, removeScorer } from './staff.service';

export const staffRoutes: Route[] = [
  defineRoute({
    operationId: 'listStaff',
    method: 'get',
    path: '/tournaments/:id/staff',
    summary: "List a tournament's scorers",
    params: idParamsSchema,
    response: z.array(staffMemberSchema),
    handle: ({ context, userId, params }) => listStaff(context, userId, params.id),
  }),
  defineRoute({
    operationId: 'addScorer',
    method: 'post',
    path: '/tournaments/:id/staff',
    summary: 'Add a scorer by username',
    params: idParamsSchema,
    body: staffInputSchema,
    handle: ({ context, userId, params, body }) =>
      addScorer(context, userId, params.id, body.username),
  }),
  defineRoute({
    operationId: 'removeScorer',
    method: 'delete',
    path: '/tournaments/:id/staff/:staffId',
    summary: 'Remove a scorer and their assignments',
    params: staffParamsSchema,
    handle: ({ context, userId, params }) =>
      removeScorer(context, userId, params.id, params.staffId),
  }),
];
