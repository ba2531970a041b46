import { Router } from 'express';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import type { GoogleSettings } from '../../packages/server/src/context';
import type { OpenIdProvider } from '../../packages/server/src/services/google-verifier';

export interface LocalOpenIdProvider {
  router: Router;
  provider: OpenIdProvider;
  settings: GoogleSettings;
}

/** An OpenID provider in the role of Google, to be mounted at `url`. */
export async function createOpenIdProvider(url: string): Promise<LocalOpenIdProvider> {
  const issuer = new OAuth2Issuer();
  issuer.url = url;
  await issuer.keys.generate('RS256');
  return {
    router: Router().use(new OAuth2Service(issuer).requestHandler),
    provider: { issuers: [url], jwksUrl: `${url}/jwks` },
    settings: {
      authorizationEndpoint: `${url}/authorize`,
      tokenEndpoint: `${url}/token`,
      clientIds: { web: 'dev-web', ios: 'dev-ios', android: 'dev-android' },
    },
  };
}
