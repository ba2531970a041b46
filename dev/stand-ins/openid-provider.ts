import { createHash } from 'node:crypto';
import { Router, type Request, type RequestHandler } from 'express';
import {
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableResponse,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';
import type { GoogleSettings } from '../../packages/server/src/context';
import type { OpenIdProvider } from '../../packages/server/src/services/google-verifier';
import { renderAccountChooser } from './account-chooser';

export interface LocalOpenIdProvider {
  router: Router;
  provider: OpenIdProvider;
  settings: GoogleSettings;
}

function createClaims(email: string): Record<string, unknown> {
  return { sub: createHash('sha256').update(email).digest('hex'), email, email_verified: true };
}

/** Shows the account chooser, and answers the web's `id_token` flow, which the library lacks. */
function createAuthorizeHandler(issuer: OAuth2Issuer): RequestHandler {
  return async (request, response, next) => {
    const params = request.query as Record<string, string>;
    if (!params.login_hint)
      return void response.send(renderAccountChooser(new URLSearchParams(params)));
    if (params.response_type !== 'id_token') return next();

    const claims = {
      ...createClaims(params.login_hint),
      aud: params.client_id,
      nonce: params.nonce,
    };
    const idToken = await issuer.buildToken({
      scopesOrTransform: (_header, payload) => void Object.assign(payload, claims),
    });
    const fragment = new URLSearchParams({ id_token: idToken, state: params.state ?? '' });
    response.redirect(`${params.redirect_uri}#${fragment}`);
  };
}

/** The library's code flow, made to issue tokens for the chosen account and to require PKCE. */
function createCodeFlowService(issuer: OAuth2Issuer): OAuth2Service {
  const emailsByCode = new Map<unknown, string>();
  return new OAuth2Service(issuer)
    .on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, request: Request) => {
      emailsByCode.set(url.searchParams.get('code'), String(request.query.login_hint));
    })
    .on(
      'beforeTokenSigning',
      ({ payload }: MutableToken, { body }: TokenRequestIncomingMessage) => {
        const email = emailsByCode.get(body.code);
        if (email) Object.assign(payload, createClaims(email));
      },
    )
    .on('beforeResponse', (response: MutableResponse, { body }: TokenRequestIncomingMessage) => {
      if (emailsByCode.delete(body.code) && body.code_verifier) return;
      Object.assign(response, { statusCode: 400, body: { error: 'invalid_grant' } });
    });
}

/** An OpenID provider in the role of Google, to be mounted at `url`. */
export async function createOpenIdProvider(url: string): Promise<LocalOpenIdProvider> {
  const issuer = new OAuth2Issuer();
  issuer.url = url;
  await issuer.keys.generate('RS256');
  return {
    router: Router()
      .get('/authorize', createAuthorizeHandler(issuer))
      .use(createCodeFlowService(issuer).requestHandler),
    provider: { issuers: [url], jwksUrl: `${url}/jwks` },
    settings: {
      authorizationEndpoint: `${url}/authorize`,
      tokenEndpoint: `${url}/token`,
      clientIds: { web: 'dev-web', ios: 'dev-ios', android: 'dev-android' },
    },
  };
}
