import type { Route } from '../../http/route';
import type { LiveEventSource } from '../live/live.schemas';
import { assignmentRoutes } from './assignments.router';

export const scheduleRoutes: Route[] = [...assignmentRoutes];

export const scheduleEventSources: LiveEventSource[] = [];
