import { MINUTE_MS, type Coordinates } from '@shuttle-adda/domain';
import { queryOptions } from '@tanstack/react-query';
import {
  Accuracy,
  enableNetworkProviderAsync,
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
    // Android would otherwise ask to switch location on at every start of the app.
    (await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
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
 * It rejects without a position, so that a list by date is never stored as the nearby list.
 */
export async function getNearParameter(cursor: string | undefined): Promise<string> {
  const position = await (cursor
    ? queryClient.ensureQueryData(positionQueryOptions)
    : queryClient.fetchQuery(positionQueryOptions));
  if (!position) throw new Error('The device position is unavailable.');
  return formatNearParameter(position);
}

/** Asks for the permission, and on Android to switch location on if it is off. */
export async function requestLocationAccess(): Promise<boolean> {
  const isGranted = await requestPermission({
    get: getForegroundPermissionsAsync,
    request: requestForegroundPermissionsAsync,
    blockedText: {
      title: 'Location is off for Shuttle Adda',
      message: 'Allow it in your phone’s settings to see the nearest games and courts first.',
    },
  });
  // After a refusal, GPS alone may still give a position.
  if (isGranted) await enableNetworkProviderAsync().catch(() => undefined);
  return isGranted;
}
