import { ResponseType } from 'expo-auth-session';
import type { GoogleSignIn } from '@/api/schema';
import { requestAuthorization, type GoogleConfig } from './google-authorization';
import { GOOGLE_REDIRECT_PATH } from './google-redirect-path';

export function getGoogleClientId({ clientIds }: GoogleConfig): string | null {
  return clientIds.web;
}

/** Runs the `id_token` flow in a popup, since Google's web clients need a secret to exchange a code. */
export async function requestGoogleCredential(
  google: GoogleConfig,
  clientId: string,
): Promise<GoogleSignIn | null> {
  const authorization = await requestAuthorization(google, {
    clientId,
    // Resolved against the sign-in page, so that it keeps the app's base path.
    redirectUri: new URL(GOOGLE_REDIRECT_PATH, location.href).href,
    responseType: ResponseType.IdToken,
    usePKCE: false,
  });
  if (!authorization) return null;

  const { params, nonce } = authorization;
  if (!params.id_token) throw new Error('authorization response has no id_token');
  return { idToken: params.id_token, nonce };
}
