import { renderHook } from '@testing-library/react-native';
import { useSendOnce } from './idempotency';

/** Sends the inputs in order, and returns the number of distinct keys. */
async function countKeys(inputs: string[], isSuccessful: boolean) {
  const sendOnce = renderHook(useSendOnce).result.current;
  const keys = new Set();
  for (const input of inputs) {
    await sendOnce(input, async (header) => {
      keys.add(header['idempotency-key']);
      if (!isSuccessful) throw new Error('response lost');
    }).catch(() => undefined);
  }
  return keys.size;
}

describe('useSendOnce', () => {
  it('repeats the key when the same input is retried', async () => {
    expect(await countKeys(['18:00', '18:00'], false)).toBe(1);
  });

  it('uses another key for different input', async () => {
    expect(await countKeys(['18:00', '19:00'], false)).toBe(2);
  });

  it('uses another key for the same input after a success', async () => {
    expect(await countKeys(['18:00', '18:00'], true)).toBe(2);
  });
});
