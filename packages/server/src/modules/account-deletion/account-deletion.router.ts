import type { Route } from '../../http/route';

export const accountDeletionRoutes: Route[] = [];
