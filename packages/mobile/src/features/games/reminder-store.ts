import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useReminderStore = create<{ isEnabled: boolean }>()(
  persist((): { isEnabled: boolean } => ({ isEnabled: false }), {
    name: 'game-reminders',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
