import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useAccountQuery } from '@/api/account';
import { queryClient } from '@/api/query-client';
import type { City } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';
import { useIsHydrated } from '@/platform/use-is-hydrated';
import { positionQueryOptions, requestLocationAccess } from './device-position';

export type PlayCity = Pick<City, 'city' | 'state'>;

interface LocationSettings {
  sharing: 'unanswered' | 'shared' | 'declined';
  /** `profile` follows the account's city, and `all` is all of India. */
  cityChoice: PlayCity | 'profile' | 'all';
}

export const useLocationStore = create<LocationSettings>()(
  persist((): LocationSettings => ({ sharing: 'unanswered', cityChoice: 'profile' }), {
    name: 'play-location',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export async function shareLocation(): Promise<void> {
  const isGranted = await requestLocationAccess().catch(() => false);
  if (isGranted) void queryClient.resetQueries({ queryKey: positionQueryOptions.queryKey });
  useLocationStore.setState({ sharing: isGranted ? 'shared' : 'declined' });
}

export function declineLocation(): void {
  useLocationStore.setState({ sharing: 'declined' });
}

/** A chosen city replaces the device's position. */
export function chooseCity(cityChoice: LocationSettings['cityChoice']): void {
  useLocationStore.setState({ cityChoice, sharing: 'declined' });
}

export interface PlayLocation {
  /** False until the stored settings and the account have been read. */
  isReady: boolean;
  /** What Play still has to ask: whether to share location, and failing that, which city. */
  question: 'sharing' | 'city' | null;
  /** Location is shared, but the device gave no position. */
  isPositionUnavailable: boolean;
  /** Whether lists go by distance: location is shared, and reading it has not failed. */
  isNearby: boolean;
  city: PlayCity | null;
  profileCity: PlayCity | null;
}

export function usePlayLocation(): PlayLocation {
  const { sharing, cityChoice } = useLocationStore();
  const isHydrated = useIsHydrated(useLocationStore);
  const isShared = sharing === 'shared';
  const { data: position } = useQuery({ ...positionQueryOptions, enabled: isShared });

  const { data: account, isLoading, failureCount } = useAccountQuery();
  const isSignedIn = useIsSignedIn();
  const profileCity =
    isSignedIn && account?.city && account.state
      ? { city: account.city, state: account.state }
      : null;
  const isAwaitingAccount = isLoading && failureCount === 0;

  const isReady = isHydrated && !isAwaitingAccount;
  const isNearby = isShared && position !== null;
  const needsCity = isReady && !isSignedIn && !isNearby && cityChoice === 'profile';

  function getQuestion(): PlayLocation['question'] {
    if (isHydrated && sharing === 'unanswered') return 'sharing';
    return needsCity ? 'city' : null;
  }

  return {
    isReady,
    question: getQuestion(),
    isPositionUnavailable: isShared && position === null,
    isNearby,
    city:
      typeof cityChoice === 'object' ? cityChoice : { profile: profileCity, all: null }[cityChoice],
    profileCity,
  };
}
