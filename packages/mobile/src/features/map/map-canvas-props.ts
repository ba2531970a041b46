import type { Coordinates } from '@shuttle-adda/domain';
import type { MapRegion } from './map-region';

export const MAX_ZOOM = 19;

export interface MapPin extends Coordinates {
  id: string;
  name: string;
}

export interface MapCanvasProps {
  /** A URL with `{z}`, `{x}` and `{y}`. */
  tileUrl: string;
  initialRegion: MapRegion;
  /** A new value moves the map there, at the same zoom. */
  centre?: Coordinates | null;
  pins?: MapPin[];
  selectedPinId?: string;
  /** Gets null when the map itself is tapped. */
  onSelectPin?: (pinId: string | null) => void;
  /** Called when the user's drag or zoom ends, and not for a change of `centre`. */
  onRegionChange: (region: MapRegion) => void;
}
