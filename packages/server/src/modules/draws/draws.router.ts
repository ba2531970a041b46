import type { Route } from '../../http/route';
import type { LiveEventSource } from '../live/live.schemas';

export const drawRoutes: Route[] = [];

export const drawEventSources: LiveEventSource[] = [];
