import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { queryClient } from '@/api/query-client';
import type { Account, EmailProof, PasscodeChange, ProfileInput } from '@/api/schema';
import { ACCOUNT_QUERY_KEY } from '@/api/session';
import { createUploadOptions } from '@/api/upload';

type AccountMutation<Input> = UseMutationResult<Account, Error, Input>;

function storeAccount(account: Account): void {
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
}

/** The user's name, photo and visibility are part of games, draws and rankings too. */
function storeProfile(account: Account): void {
  storeAccount(account);
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== ACCOUNT_QUERY_KEY[0],
  });
}

export function useSaveProfile(): AccountMutation<ProfileInput> {
  return useMutation({
    mutationFn: (body) => getResponseBody(api.PUT('/me', { body })),
    onSuccess: storeProfile,
  });
}

/** Takes the URI of a local image. */
export function useSavePhoto(): AccountMutation<string> {
  return useMutation({
    mutationFn: async (photo) =>
      getResponseBody(api.PUT('/me/photo', { ...(await createUploadOptions({ photo }, 'photo')) })),
    onSuccess: storeProfile,
    meta: { showsOwnError: true },
  });
}

export function useRemovePhoto(): AccountMutation<void> {
  return useMutation({
    mutationFn: () => getResponseBody(api.DELETE('/me/photo')),
    onSuccess: storeProfile,
  });
}

export function useChangePasscode(): AccountMutation<PasscodeChange> {
  return useMutation({
    mutationFn: (body) => getResponseBody(api.PUT('/me/passcode', { body })),
    onSuccess: storeAccount,
    meta: { showsOwnError: true },
  });
}

export function useSaveEmail(): AccountMutation<EmailProof> {
  return useMutation({
    mutationFn: (body) => getResponseBody(api.PUT('/me/email', { body })),
    onSuccess: storeAccount,
    meta: { showsOwnError: true },
  });
}
