import type { Logger } from 'winston';
import type { Database } from './database/pool';
import type { GoogleVerifier } from './services/google-verifier';
import type { Mailer } from './services/mailer';
import type { PasscodeHasher } from './services/passcode-hasher';

export interface Clock {
  now(): Date;
}

export interface GoogleSettings {
  authorizationEndpoint: string;
  tokenEndpoint: string;
  clientIds: { web: string | null; ios: string | null; android: string | null };
}

export interface Settings {
  /** The origin that users reach, for links in shared pages. */
  publicUrl: string;
  /** Origins besides `publicUrl` whose pages may call the API. */
  corsOrigins: string[];
  trustedProxyCount: number;
  /** Per client address and process. */
  maxRequestsPerMinute: number;
  /** Per process. */
  maxLiveSockets: number;
  /** The web export to serve under `/app`, or null to serve the API alone. */
  webDirectory: string | null;
  passcodeCost: number;
  google: GoogleSettings | null;
  /** A URL with `{z}`, `{x}` and `{y}`, or null if no map is configured. */
  mapTileUrl: string | null;
  /** Who runs this deployment, for the privacy notice and Settings. */
  operatorName?: string;
  contactEmail?: string;
  /** The signing identities with which the phone apps may open shared links. */
  androidCertificateFingerprint?: string;
  appleTeamId?: string;
}

/** What every service receives. Inside a transaction, `db` is that transaction's connection. */
export interface Context {
  db: Database;
  /** Counts attempts. A hall's sign-ins all wait for one row, and must not fill the main pool. */
  rateLimitDb: Database;
  clock: Clock;
  logger: Logger;
  settings: Settings;
  mailer: Mailer;
  googleVerifier: GoogleVerifier;
  passcodeHasher: PasscodeHasher;
}

export const systemClock: Clock = { now: () => new Date() };
