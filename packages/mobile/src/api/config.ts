/** The server's origin. A web export is served by that server, so it needs no setting. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? globalThis.location?.origin;

if (!API_URL) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
