import type { Route } from '../../http/route';

export const sharingRoutes: Route[] = [];
