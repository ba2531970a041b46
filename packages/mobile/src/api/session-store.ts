import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '@/platform/secure-storage';

interface SessionState {
  session: { token: string; userId: string } | null;
  /** The user whose reads are in the query cache. It outlasts an expired session. */
  cachedUserId: string | null;
}

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, cachedUserId: null }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
  }),
);

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}
