import { defineRoute, type Route } from '../../http/route';
import { accountSchema, profileInputSchema } from './profile.schemas';
import { getAccount, saveProfile } from './profile.service';

export const profileRoutes: Route[] = [
  defineRoute({
    operationId: 'getAccount',
    method: 'get',
    path: '/me',
    summary: "Get the signed-in user's account",
    response: accountSchema,
    handle: ({ context, userId }) => getAccount(context, userId),
  }),
  defineRoute({
    operationId: 'saveProfile',
    method: 'put',
    path: '/me',
    summary: "Save the signed-in user's profile",
    body: profileInputSchema,
    response: accountSchema,
    handle: ({ context, userId, body }) => saveProfile(context, userId, body),
  }),
];
