import type { Route } from '../../http/route';

export const bookingRoutes: Route[] = [];
