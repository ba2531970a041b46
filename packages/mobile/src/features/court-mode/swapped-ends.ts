import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Side } from '@shuttle-adda/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_MATCH_COUNT = 20;

/** The matches that this device shows with side B first, newest first. Scorers tap without looking. */
export const useSwappedEndsStore = create<{ matchIds: string[] }>()(
  persist((): { matchIds: string[] } => ({ matchIds: [] }), {
    name: 'swapped-ends',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The side at the top, or on the left in landscape. */
export function useFirstSide(matchId: string): Side {
  return useSwappedEndsStore(({ matchIds }) => (matchIds.includes(matchId) ? 'B' : 'A'));
}

export function swapEnds(matchId: string): void {
  useSwappedEndsStore.setState(({ matchIds }) => ({
    matchIds: matchIds.includes(matchId)
      ? matchIds.filter((id) => id !== matchId)
      : [matchId, ...matchIds].slice(0, MAX_MATCH_COUNT),
  }));
}
