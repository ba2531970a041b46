import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { passcodeSignInSchema, sessionSchema } from './auth.schemas';
import { signInWithPasscode } from './passcode.service';
import { revokeSession } from './sessions.service';

export const authRoutes: Route[] = [
  defineGuestRoute({
    operationId: 'signInWithPasscode',
    method: 'post',
    path: '/auth/password',
    summary: 'Register or sign in with a username and passcode',
    body: passcodeSignInSchema,
    response: sessionSchema,
    handle: ({ context, body, ipAddress }) => signInWithPasscode(context, body, ipAddress),
  }),
  defineRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    summary: "Revoke the request's session token",
    handle: ({ context, token }) => revokeSession(context, token),
  }),
];
