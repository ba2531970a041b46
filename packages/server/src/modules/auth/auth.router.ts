import { defineGuestRoute, defineRoute, type Route } from '../../http/route';
import { accountSchema } from '../profile/profile.schemas';
import {
  emailCodeRequestSchema,
  emailProofSchema,
  googleSignInSchema,
  passcodeChangeSchema,
  passcodeResetSchema,
  passcodeSignInSchema,
  sessionSchema,
} from './auth.schemas';
import { sendEmailCode } from './email-codes.service';
import { saveEmail, signInWithEmail } from './email.service';
import { signInWithGoogle } from './google.service';
import { changePasscode, resetPasscode } from './passcode-change.service';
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
  defineGuestRoute({
    operationId: 'resetPasscode',
    method: 'post',
    path: '/auth/password/reset',
    summary: 'Replace a forgotten passcode with an emailed code, and sign in',
    body: passcodeResetSchema,
    response: sessionSchema,
    handle: ({ context, body }) => resetPasscode(context, body),
  }),
  defineGuestRoute({
    operationId: 'sendEmailCode',
    method: 'post',
    path: '/auth/email/start',
    summary: 'Email a 6-digit code',
    body: emailCodeRequestSchema,
    handle: ({ context, body, ipAddress }) => sendEmailCode(context, body.email, ipAddress),
  }),
  defineGuestRoute({
    operationId: 'signInWithEmail',
    method: 'post',
    path: '/auth/email/verify',
    summary: 'Register or sign in with an emailed code',
    body: emailProofSchema,
    response: sessionSchema,
    handle: ({ context, body }) => signInWithEmail(context, body),
  }),
  defineGuestRoute({
    operationId: 'signInWithGoogle',
    method: 'post',
    path: '/auth/google',
    summary: 'Register or sign in with a Google ID token',
    body: googleSignInSchema,
    response: sessionSchema,
    handle: ({ context, body, ipAddress }) => signInWithGoogle(context, body, ipAddress),
  }),
  defineRoute({
    operationId: 'changePasscode',
    method: 'put',
    path: '/me/passcode',
    summary: 'Set or change the passcode, and revoke the other session tokens',
    body: passcodeChangeSchema,
    response: accountSchema,
    handle: ({ context, userId, token, body }) => changePasscode(context, userId, token, body),
  }),
  defineRoute({
    operationId: 'saveEmail',
    method: 'put',
    path: '/me/email',
    summary: "Add or change the account's email with an emailed code",
    body: emailProofSchema,
    response: accountSchema,
    handle: ({ context, userId, body }) => saveEmail(context, userId, body),
  }),
  defineRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    summary: "Revoke the request's session token",
    handle: ({ context, token }) => revokeSession(context, token),
  }),
];
