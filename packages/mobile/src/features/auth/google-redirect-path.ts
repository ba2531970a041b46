/** The route that Google redirects to. It is registered with each OAuth client. */
export const GOOGLE_REDIRECT_PATH = 'oauthredirect';
