import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { useClientConfig } from '@/api/client-config';

export type TileStatus = 'checking' | 'ready' | 'failed';

/** Null if this build or deployment has no map. */
export function useTileUrl(): string | null {
  const tileUrl = useClientConfig().data?.mapTileUrl ?? null;
  // Without its key, the Android renderer crashes even though it draws none of its own tiles.
  const canRender = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey;
  return canRender ? tileUrl : null;
}

/** Loads the one tile of zoom level 0, since react-native-maps reports no tile failure. */
export function useTileStatus(tileUrl: string): TileStatus {
  const { data: isLoaded } = useQuery({
    queryKey: ['map-tiles', tileUrl],
    queryFn: () => Image.prefetch(tileUrl.replace(/\{[zxy]\}/g, '0'), 'memory'),
    networkMode: 'always',
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    gcTime: 0,
    meta: { isTransient: true },
  });
  if (isLoaded === undefined) return 'checking';
  return isLoaded ? 'ready' : 'failed';
}
