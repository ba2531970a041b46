import { defineGuestRoute, type Route } from '../../http/route';
import { androidAssetLinksSchema, appleAssociationSchema } from './sharing.schemas';
import { getAndroidAssetLinks, getAppleAssociation } from './sharing.service';

export const sharingRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'getAndroidAssetLinks',
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Let Android open shared links in the app',
    response: androidAssetLinksSchema,
    handle: ({ context }) => getAndroidAssetLinks(context),
  }),
  defineGuestRoute({
    operationId: 'getAppleAssociation',
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Let iOS open shared links in the app',
    response: appleAssociationSchema,
    handle: ({ context }) => getAppleAssociation(context),
  }),
];
