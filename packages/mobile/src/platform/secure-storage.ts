import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

/** Reads are synchronous, so the first render already knows who is signed in. */
export const secureStorage: StateStorage = {
  getItem: SecureStore.getItem,
  setItem: SecureStore.setItem,
  removeItem: SecureStore.deleteItemAsync,
};
