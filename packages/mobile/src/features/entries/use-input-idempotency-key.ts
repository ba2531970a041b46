import { useRef } from 'react';
import { useIdempotencyKey } from '@/api/idempotency';

interface InputIdempotencyKey {
  getHeader: (input: object) => { 'idempotency-key': string };
  /** Call after a success, so that the same input can create another record. */
  renew: () => void;
}

/**
 * One idempotency key per distinct input. With one key per form, the input that follows a lost
 * response would get the earlier entry back and create nothing.
 */
export function useInputIdempotencyKey(): InputIdempotencyKey {
  const { header, renew } = useIdempotencyKey();
  const sentInputs = useRef<string[]>([]);
  return {
    renew,
    getHeader(input) {
      const inputJson = JSON.stringify(input);
      if (!sentInputs.current.includes(inputJson)) sentInputs.current.push(inputJson);
      const inputIndex = sentInputs.current.indexOf(inputJson);
      return { 'idempotency-key': `${header['idempotency-key']}-${inputIndex}` };
    },
  };
}
