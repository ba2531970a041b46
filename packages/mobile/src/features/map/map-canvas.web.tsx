import { lazy } from 'react';

// Only a visitor who opens a map downloads Leaflet.
export const MapCanvas = lazy(() => import('./leaflet-canvas'));
