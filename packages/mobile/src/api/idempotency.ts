import { useState } from 'react';

function createKey(): string {
  // Keys are scoped to one user on the server, so they need to be distinct but not secret.
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

interface IdempotencyKey {
  header: { 'idempotency-key': string };
  /** Call after a success, so that the same form can create another record. */
  renew: () => void;
}

/** A key that stays the same across retries, so that a lost response creates nothing twice. */
export function useIdempotencyKey(): IdempotencyKey {
  const [key, setKey] = useState(createKey);
  return { header: { 'idempotency-key': key }, renew: () => setKey(createKey()) };
}
