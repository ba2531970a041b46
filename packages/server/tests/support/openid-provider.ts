import { randomUUID } from 'node:crypto';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll } from 'vitest';
import { createGoogleVerifier } from '../../src/services/google-verifier';
import type { TestServerOverrides } from './test-server';

export interface TestOpenIdProvider {
  url: string;
  /** Points a test server's real verifier at this provider. */
  serverOverrides: TestServerOverrides;
  createIdToken(claims?: Record<string, unknown>): Promise<string>;
}

/** Starts an OpenID provider on loopback for one test file. */
export async function useOpenIdProvider(): Promise<TestOpenIdProvider> {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256', { kid: 'test-key' });
  await provider.start(0, '127.0.0.1');
  afterAll(() => provider.stop());
  const url = `http://127.0.0.1:${provider.address().port}`;
  provider.issuer.url = url;

  return {
    url,
    serverOverrides: {
      googleVerifier: createGoogleVerifier({ issuers: [url], jwksUrl: `${url}/jwks` }),
      settings: {
        google: {
          authorizationEndpoint: `${url}/authorize`,
          tokenEndpoint: `${url}/token`,
          clientIds: { web: 'web-client', ios: 'ios-client', android: 'android-client' },
        },
      },
    },
    createIdToken: (claims) =>
      provider.issuer.buildToken({
        scopesOrTransform: (_header, payload) => {
          Object.assign(
            payload,
            { sub: randomUUID(), aud: 'web-client', email_verified: true },
            claims,
          );
        },
      }),
  };
}
