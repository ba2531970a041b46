import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { getRandomValues } from 'expo-crypto';
import type { ClientConfig } from '@/api/schema';

export type GoogleConfig = NonNullable<ClientConfig['google']>;

interface Authorization {
  params: Record<string, string | undefined>;
  nonce: string;
  codeVerifier?: string;
}

/** Opens Google's account chooser. Resolves with null if the user closes it or declines. */
export async function requestAuthorization(
  google: GoogleConfig,
  config: AuthRequestConfig,
): Promise<Authorization | null> {
  const nonce = getRandomValues(new Uint32Array(4)).join('-');
  const request = new AuthRequest({
    ...config,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(google);
  if (result.type === 'success')
    return { params: result.params, nonce, codeVerifier: request.codeVerifier };
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  return null;
}
