import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain; the origin's own storage is the closest equivalent. */
export const secureStorage: StateStorage = localStorage;
