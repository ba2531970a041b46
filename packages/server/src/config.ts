import path from 'node:path';
import { z } from 'zod';
import type { GoogleSettings, Settings } from './context';

const PASSCODE_COST = 11;

const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: originSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  TRUSTED_PROXY_COUNT: z.string().transform(Number).pipe(z.int().min(0)),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(30_000),
  MAX_LIVE_SOCKETS: z.coerce.number().int().min(1).default(20_000),
  HOST: z.string().optional(),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .pipe(z.array(originSchema))
    .default([]),
  WEB_DIRECTORY: z.string().optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
  OPERATOR_NAME: z.string().trim().max(200).optional(),
  CONTACT_EMAIL: z.email().optional(),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  MAPBOX_PUBLIC_TOKEN: z
    .string()
    .regex(/^pk\.[\w.-]+$/, 'must be a public token (pk.…), since the app receives it')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINT: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
});
type Environment = z.infer<typeof environmentSchema>;

export interface Config {
  databaseUrl: string;
  port: number;
  host: string | undefined;
  smtpUrl: string;
  mailFrom: string;
  logLevel: string;
  settings: Settings;
}

/** Exits with the name of each missing or invalid variable. Values are never printed. */
function parseEnvironment<Output>(schema: z.ZodType<Output>): Output {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: ({ input }) => (input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  for (const issue of result.error.issues)
    console.error(`${String(issue.path[0])}: ${issue.message}`);
  process.exit(1);
}

function createGoogleSettings(environment: Environment): GoogleSettings | null {
  const clientIds = {
    web: environment.GOOGLE_WEB_CLIENT_ID ?? null,
    ios: environment.GOOGLE_IOS_CLIENT_ID ?? null,
    android: environment.GOOGLE_ANDROID_CLIENT_ID ?? null,
  };
  if (!Object.values(clientIds).some(Boolean)) return null;
  return {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
    clientIds,
  };
}

export function readDatabaseUrl(): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true })).DATABASE_URL;
}

export function readConfig(): Config {
  const environment = parseEnvironment(environmentSchema);
  const { WEB_DIRECTORY, MAPBOX_PUBLIC_TOKEN } = environment;
  return {
    databaseUrl: environment.DATABASE_URL,
    port: environment.PORT,
    host: environment.HOST,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    logLevel: environment.LOG_LEVEL,
    settings: {
      publicUrl: environment.PUBLIC_URL,
      corsOrigins: environment.CORS_ORIGINS,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      maxRequestsPerMinute: environment.MAX_REQUESTS_PER_MINUTE,
      maxLiveSockets: environment.MAX_LIVE_SOCKETS,
      webDirectory: WEB_DIRECTORY ? path.resolve(WEB_DIRECTORY) : null,
      passcodeCost: PASSCODE_COST,
      google: createGoogleSettings(environment),
      mapTileUrl: MAPBOX_PUBLIC_TOKEN
        ? `https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}@2x?access_token=${MAPBOX_PUBLIC_TOKEN}`
        : null,
      operatorName: environment.OPERATOR_NAME,
      contactEmail: environment.CONTACT_EMAIL,
      androidCertificateFingerprint: environment.ANDROID_CERTIFICATE_FINGERPRINT,
      appleTeamId: environment.APPLE_TEAM_ID,
    },
  };
}
