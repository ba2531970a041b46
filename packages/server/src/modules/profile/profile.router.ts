import { defineRoute, type Route } from '../../http/route';
import { removePhoto, savePhoto } from './photo.service';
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
  defineRoute({
    operationId: 'saveProfilePhoto',
    method: 'put',
    path: '/me/photo',
    summary: 'Add or replace the profile photo',
    uploadField: 'photo',
    response: accountSchema,
    handle: ({ context, userId, file }) => savePhoto(context, userId, file),
  }),
  defineRoute({
    operationId: 'removeProfilePhoto',
    method: 'delete',
    path: '/me/photo',
    summary: 'Remove the profile photo',
    response: accountSchema,
    handle: ({ context, userId }) => removePhoto(context, userId),
  }),
];
