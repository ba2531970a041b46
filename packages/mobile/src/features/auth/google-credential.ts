import { exchangeCodeAsync, makeRedirectUri } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { GoogleSignIn } from '@/api/schema';
import { requestAuthorization, type GoogleConfig } from './google-authorization';
import { GOOGLE_REDIRECT_PATH } from './google-redirect-path';

export function getGoogleClientId({ clientIds }: GoogleConfig): string | null {
  return Platform.OS === 'ios' ? clientIds.ios : clientIds.android;
}

/** Runs the authorization code flow with PKCE. Resolves with null if the user cancels. */
export async function requestGoogleCredential(
  google: GoogleConfig,
  clientId: string,
): Promise<GoogleSignIn | null> {
  const { ios, android } = Constants.expoConfig ?? {};
  const applicationId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  const redirectUri = makeRedirectUri({
    native: `${applicationId}:/${GOOGLE_REDIRECT_PATH}`,
    path: GOOGLE_REDIRECT_PATH,
  });
  const authorization = await requestAuthorization(google, { clientId, redirectUri });
  if (!authorization) return null;

  const { params, nonce, codeVerifier } = authorization;
  if (!params.code || !codeVerifier) throw new Error('authorization response has no code');
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: params.code, extraParams: { code_verifier: codeVerifier } },
    google,
  );
  if (!idToken) throw new Error('token response has no id_token');
  return { idToken, nonce };
}
