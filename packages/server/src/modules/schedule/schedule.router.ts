import type { Route } from '../../http/route';
import type { LiveEventSource } from '../live/live.schemas';

export const scheduleRoutes: Route[] = [];

export const scheduleEventSources: LiveEventSource[] = [];
