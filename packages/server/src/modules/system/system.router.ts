import { defineGuestRoute, type Route } from '../../http/route';
import { clientConfigSchema, healthSchema } from './system.schemas';
import { checkHealth } from './system.service';

export const systemRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server reaches its database',
    response: healthSchema,
    handle: ({ context }) => checkHealth(context),
  }),
  defineGuestRoute({
    operationId: 'getClientConfig',
    method: 'get',
    path: '/client-config',
    summary: "Get the deployment's public settings",
    response: clientConfigSchema,
    handle: ({ context }) => context.settings,
  }),
];
