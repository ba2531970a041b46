import { useState } from 'react';

type IdempotencyHeader = { 'idempotency-key': string };

type SendOnce = <Result>(
  input: unknown,
  send: (header: IdempotencyHeader) => Promise<Result>,
) => Promise<Result>;

function createKey(): string {
  // Keys are scoped to one user on the server, so they need to be distinct but not secret.
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

/**
 * Gives each distinct `input` one idempotency key until it succeeds. A retry after a lost response
 * then creates nothing twice, and different input is never answered with the earlier record.
 */
export function useSendOnce(): SendOnce {
  const [keysByInput] = useState(() => new Map<string, string>());
  return async (input, send) => {
    const inputJson = JSON.stringify(input);
    const key = keysByInput.get(inputJson) ?? createKey();
    keysByInput.set(inputJson, key);
    const result = await send({ 'idempotency-key': key });
    keysByInput.delete(inputJson);
    return result;
  };
}
