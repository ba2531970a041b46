import { normaliseEmail, type GoogleIdentity } from '@shuttle-adda/domain';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';

export interface GoogleVerifier {
  /**
   * Checks the signature, issuer, audience, expiry and nonce of `idToken`. Rejects with
   * `InvalidIdTokenError` for a bad token, and with another error if the keys cannot be fetched.
   */
  verifyIdToken(
    idToken: string,
    expected: { audiences: string[]; nonce?: string },
  ): Promise<GoogleIdentity>;
}

export class InvalidIdTokenError extends Error {
  constructor(
    message: string,
    readonly isExpired = false,
  ) {
    super(message);
  }
}

export interface OpenIdProvider {
  issuers: string[];
  jwksUrl: string;
}

export const GOOGLE_PROVIDER: OpenIdProvider = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

const KEY_FETCH_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

function throwVerificationError(error: unknown): never {
  if (!(error instanceof errors.JOSEError) || KEY_FETCH_ERROR_CODES.includes(error.code))
    throw error;
  throw new InvalidIdTokenError(error.message, error instanceof errors.JWTExpired);
}

function toIdentity({ sub, email, email_verified, hd }: JWTPayload): GoogleIdentity {
  return {
    subject: String(sub),
    email: typeof email === 'string' ? normaliseEmail(email) : null,
    isEmailVerified: email_verified === true,
    hostedDomain: typeof hd === 'string' ? hd : null,
  };
}

export function createGoogleVerifier(provider: OpenIdProvider): GoogleVerifier {
  const keySet = createRemoteJWKSet(new URL(provider.jwksUrl));
  return {
    async verifyIdToken(idToken, { audiences, nonce }) {
      const { payload } = await jwtVerify(idToken, keySet, {
        issuer: provider.issuers,
        audience: audiences,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp'],
      }).catch(throwVerificationError);
      if (nonce && payload.nonce !== nonce) {
        throw new InvalidIdTokenError('unexpected "nonce" claim value');
      }
      return toIdentity(payload);
    },
  };
}
