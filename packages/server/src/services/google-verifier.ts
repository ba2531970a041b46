import { createRemoteJWKSet, jwtVerify, type JWTPayload } from 'jose';

export interface GoogleVerifier {
  /** Resolves with the claims of `idToken` if its signature, issuer, audience and expiry are valid. */
  verifyIdToken(idToken: string, audiences: string[]): Promise<JWTPayload>;
}

export interface OpenIdProvider {
  issuers: string[];
  jwksUrl: string;
}

export const GOOGLE_PROVIDER: OpenIdProvider = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function createGoogleVerifier(provider: OpenIdProvider): GoogleVerifier {
  const keySet = createRemoteJWKSet(new URL(provider.jwksUrl));
  return {
    async verifyIdToken(idToken, audiences) {
      const { payload } = await jwtVerify(idToken, keySet, {
        issuer: provider.issuers,
        audience: audiences,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp'],
      });
      return payload;
    },
  };
}
