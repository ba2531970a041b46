import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '@/platform/secure-storage';

const useDeviceStore = create<{ deviceId: string | null }>()(
  persist((): { deviceId: string | null } => ({ deviceId: null }), {
    name: 'device',
    version: 1,
    storage: createJSONStorage(() => secureStorage),
  }),
);

/** Tells the server which device is writing to a match. It must be distinct, but is no secret. */
export function getDeviceId(): string {
  const storedId = useDeviceStore.getState().deviceId;
  if (storedId) return storedId;
  const deviceId = [Date.now(), Math.random(), Math.random()]
    .map((value) => value.toString(36).replace('.', ''))
    .join('-');
  useDeviceStore.setState({ deviceId });
  return deviceId;
}
