import { act } from '@testing-library/react-native';
import type { LiveEvent } from '@/api/schema';

/** Replaces `WebSocket`. It stays silent until a test calls its handlers. */
export class MockWebSocket {
  static instances: MockWebSocket[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {
    MockWebSocket.instances.push(this);
  }
}

export async function emitLiveEvent(event: LiveEvent): Promise<void> {
  await act(async () => {
    for (const socket of MockWebSocket.instances)
      socket.onmessage?.({ data: JSON.stringify(event) });
    await jest.advanceTimersByTimeAsync(0);
  });
}
