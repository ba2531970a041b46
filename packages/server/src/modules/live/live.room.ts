import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { getChangeKey, type LiveChange } from './live.schemas';

const CLOSE_CODE_RESTART = 1012;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const TEXT_FRAME = { binary: false };

/** Resolves with the serialised event, or null if there is nothing to send. */
type LoadMessage = (change: LiveChange) => Promise<Buffer | null>;

/** The viewers of one tournament on this process. */
export class LiveRoom {
  /** Each viewer, with the connection that it was upgraded from. */
  readonly viewers = new Map<WebSocket, Duplex>();
  private readonly pendingChanges = new Map<string, LiveChange>();
  private isFlushing = false;

  constructor(
    private readonly loadMessage: LoadMessage,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Changes to one record that arrive during a flush are merged into one event. */
  enqueue(change: LiveChange): void {
    this.pendingChanges.set(getChangeKey(change), change);
    if (!this.isFlushing) void this.flush();
  }

  /** Viewers refetch when they reconnect, which recovers any event that they missed. */
  disconnectViewers(): void {
    for (const viewer of this.viewers.keys()) viewer.close(CLOSE_CODE_RESTART);
  }

  /** Sends `changes` to `viewer` alone. If they are unknown (null), it disconnects the viewer. */
  async replayChanges(viewer: WebSocket, changes: LiveChange[] | null): Promise<void> {
    if (!changes) return viewer.close(CLOSE_CODE_RESTART);
    try {
      for (const message of await this.loadMessages(changes)) viewer.send(message, TEXT_FRAME);
    } catch (error) {
      this.onError(error);
      viewer.close(CLOSE_CODE_RESTART);
    }
  }

  private async loadMessages(changes: LiveChange[]): Promise<Buffer[]> {
    const messages = await Promise.all(changes.map(this.loadMessage));
    return messages.filter((message) => message !== null);
  }

  private async flush(): Promise<void> {
    this.isFlushing = true;
    while (this.pendingChanges.size > 0) {
      const changes = [...this.pendingChanges.values()];
      this.pendingChanges.clear();
      try {
        this.broadcast(await this.loadMessages(changes));
      } catch (error) {
        this.onError(error);
        this.disconnectViewers();
      }
    }
    this.isFlushing = false;
  }

  private broadcast(messages: Buffer[]): void {
    for (const [viewer, socket] of this.viewers) {
      if (viewer.bufferedAmount > MAX_BUFFERED_BYTES) {
        viewer.terminate();
        continue;
      }
      // Corking makes the batch one system call, which is most of the cost of a delivery.
      socket.cork();
      for (const message of messages) viewer.send(message, TEXT_FRAME);
      socket.uncork();
    }
  }
}
