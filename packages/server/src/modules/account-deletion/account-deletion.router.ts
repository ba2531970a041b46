import { defineRoute, type Route } from '../../http/route';
import { deletionPreviewSchema } from './account-deletion.schemas';
import { deleteAccount, previewDeletion } from './account-deletion.service';

export const accountDeletionRoutes: Route[] = [
  defineRoute({
    operationId: 'previewAccountDeletion',
    method: 'get',
    path: '/me/deletion-preview',
    summary: 'Count what deleting the account would cancel or remove',
    response: deletionPreviewSchema,
    handle: ({ context, userId }) => previewDeletion(context, userId),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and anonymise its past results',
    handle: ({ context, userId }) => deleteAccount(context, userId),
  }),
];
