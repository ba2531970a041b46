import type { Coordinates } from '@shuttle-adda/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { FieldMessage } from '@/components/form/field';
import { Column } from '@/components/layout';
import { roundCoordinates } from '@/features/map/map-region';
import { requestPermission } from '@/features/permissions/request-permission';

const POSITION_TIMEOUT_MS = 20_000;
const MAX_INACCURACY_METRES = 100;
const COORDINATE_DIGIT_COUNT = 5;

const LOCATION_PERMISSION = {
  get: getForegroundPermissionsAsync,
  request: requestForegroundPermissionsAsync,
  blockedText: {
    title: 'Location is off for Shuttle Adda',
    message: 'Allow it in your phone’s settings to place the pin where you stand.',
  },
};

/** Null after a refusal or a timeout. On Android, it offers to switch location on. */
async function readPrecisePosition(): Promise<LocationObject | null> {
  if (!(await requestPermission(LOCATION_PERMISSION))) return null;
  return Promise.race([
    getCurrentPositionAsync({ accuracy: Accuracy.High }),
    new Promise<null>((resolve) => setTimeout(() => resolve(null), POSITION_TIMEOUT_MS)),
  ]);
}

export function CurrentLocationButton({
  onLocate,
}: {
  onLocate: (position: Coordinates) => void;
}): ReactElement {
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function locateVenue(): Promise<void> {
    setProblem(undefined);
    setIsLocating(true);
    const position = await readPrecisePosition().catch(() => null);
    setIsLocating(false);
    if (!position) return setProblem('Your location is not available. Set it by hand below.');
    onLocate(roundCoordinates(position.coords, COORDINATE_DIGIT_COUNT));
    if ((position.coords.accuracy ?? 0) > MAX_INACCURACY_METRES) {
      setProblem('Your phone gave only a rough location. Check it below.');
    }
  }

  return (
    <Column gap="xs">
      <Button
        variant="outline"
        isCompact
        icon="locate"
        title="I am at the venue now"
        label="I am at the venue now. Use my location"
        isLoading={isLocating}
        onPress={locateVenue}
      />
      <FieldMessage error={problem} />
    </Column>
  );
}
