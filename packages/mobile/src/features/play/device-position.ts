import { MINUTE_MS, type Coordinates } from '@shuttle-adda/domain';
import { queryOptions } from '@tanstack/react-query';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { queryClient } from '@/api/query-client';
import { formatNearParameter, roundCoordinates } from '@/features/map/map-region';
import { requestPermission } from '@/features/permissions/request-permission';

const POSITION_TIMEOUT_MS = 8000;
const POSITION_MAX_AGE_MS = 5 * MINUTE_MS;
/** About 100 m, which sorts a list without telling the server which building the user is in. */
const COORDINATE_DIGIT_COUNT = 3;

async function readPosition(): Promise<Coordinates> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: POSITION_MAX_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  return roundCoordinates(coords, COORDINATE_DIGIT_COUNT);
}

/** Its data is null after a refusal, a failure or a timeout. */
export const positionQueryOptions = queryOptions({
  queryKey: ['device-position'],
  queryFn: () =>
    Promise.race([
      readPosition().catch(() => null),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), POSITION_TIMEOUT_MS)),
    ]),
  networkMode: 'always',
  staleTime: POSITION_MAX_AGE_MS,
  meta: { isTransient: true },
});

/**
 * The `near` parameter for one page of a list. It is read here, and not put in the query key, so
 * that the list can be stored for offline use. A later page keeps the position of the first.
 */
export async function getNearParameter(cursor: string | undefined): Promise<string | undefined> {
  const position = await (cursor
    ? queryClient.ensureQueryData(positionQueryOptions)
    : queryClient.fetchQuery(positionQueryOptions));
  return position ? formatNearParameter(position) : undefined;
}

export function requestLocationPermission(): Promise<boolean> {
  return requestPermission({
    get: getForegroundPermissionsAsync,
    request: requestForegroundPermissionsAsync,
    blockedText: {
      title: 'Location is off for Shuttle Adda',
      message: 'Allow it in your phone’s settings to see the nearest games and courts first.',
    },
  });
}
