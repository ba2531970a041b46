import { EMAIL_CODE_RESEND_SECONDS } from '@shuttle-adda/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { guestApi, getResponseBody } from '@/api/client';
import { ApiError } from '@/api/errors';
import type {
  EmailProof,
  GoogleSignIn,
  PasscodeReset,
  PasscodeSignIn,
  Session,
} from '@/api/schema';
import { endSession, startSession } from '@/api/session';
import { useSessionStore } from '@/api/session-store';

type SignInMutation<Input> = UseMutationResult<Session, Error, Input>;

export interface SentCode {
  email: string;
  /** The time, in epoch milliseconds, from which the server sends another code. */
  resendAtMs: number;
}

function useSignIn<Input>(mutationFn: (body: Input) => Promise<Session>): SignInMutation<Input> {
  return useMutation({ mutationFn, onSuccess: startSession, meta: { showsOwnError: true } });
}

export function usePasscodeSignIn(): SignInMutation<PasscodeSignIn> {
  return useSignIn((body) => getResponseBody(guestApi.POST('/auth/password', { body })));
}

export function usePasscodeReset(): SignInMutation<PasscodeReset> {
  return useSignIn((body) => getResponseBody(guestApi.POST('/auth/password/reset', { body })));
}

export function useEmailSignIn(): SignInMutation<EmailProof> {
  return useSignIn((body) => getResponseBody(guestApi.POST('/auth/email/verify', { body })));
}

export function useGoogleSignIn(): SignInMutation<GoogleSignIn> {
  return useSignIn((body) => getResponseBody(guestApi.POST('/auth/google', { body })));
}

async function sendCode(email: string): Promise<SentCode> {
  try {
    await getResponseBody(guestApi.POST('/auth/email/start', { body: { email } }));
    return { email, resendAtMs: Date.now() + EMAIL_CODE_RESEND_SECONDS * 1000 };
  } catch (error) {
    // The code of an earlier request, whose response may have been lost, is still valid.
    if (!(error instanceof ApiError && error.code === 'code_already_sent')) throw error;
    return { email, resendAtMs: Date.now() + Number(error.details.retryAfterSeconds) * 1000 };
  }
}

export function useSendCode(): UseMutationResult<SentCode, Error, string> {
  return useMutation({ mutationFn: sendCode, meta: { showsOwnError: true } });
}

/** Signs out at once, also offline. The server revokes the token if the request reaches it. */
export function signOut(): Promise<void> {
  const headers = { Authorization: `Bearer ${useSessionStore.getState().session?.token}` };
  guestApi.POST('/auth/sign-out', { headers }).catch(() => undefined);
  return endSession();
}
