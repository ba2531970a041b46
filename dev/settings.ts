import { createRequire } from 'node:module';

// The package that Expo uses for the same address. It has a CommonJS entry only.
const { lanNetwork }: typeof import('lan-network') = createRequire(import.meta.url)('lan-network');

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/shuttle_adda';
export const SERVER_PORT = Number(process.env.PORT ?? 3000);
export const EXPO_PORT = Number(process.env.EXPO_PORT ?? 8081);

/** On a phone, `localhost` is the phone, so the app is given this machine's LAN address. */
export const LAN_ADDRESS = (await lanNetwork()).address;
