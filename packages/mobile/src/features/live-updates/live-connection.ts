import type { LiveEvent } from '@/api/schema';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
const PING_INTERVAL_MS = 12_000;

interface LiveConnectionHandlers {
  onEvent(event: LiveEvent): void;
  onOpen(isReconnection: boolean): void;
  onClose(): void;
}

/** A WebSocket that reconnects with exponential backoff, and notices a silently dead link. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isAwaitingReply = false;
  private hasOpened = false;

  constructor(
    private readonly url: string,
    private readonly handlers: LiveConnectionHandlers,
  ) {
    this.connect();
  }

  /** Skips the rest of a backoff delay, or tests an open socket. */
  checkNow(): void {
    if (!this.socket) this.connect();
    else if (!this.isAwaitingReply) this.sendPing();
  }

  /**
   * Asks for the events of the `durationMs` before the socket opened; call it from `onOpen`. A server
   * that no longer has them closes the socket.
   */
  requestReplay(durationMs: number): void {
    this.socket?.send(`replay ${durationMs}`);
  }

  close(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private connect(): void {
    this.socket = new WebSocket(this.url);
    this.socket.onopen = () => {
      this.recordReply();
      this.handlers.onOpen(this.hasOpened);
      this.hasOpened = true;
    };
    this.socket.onmessage = ({ data }) => {
      // Not on open: a socket that opens and drops at once would refetch everything twice a second.
      this.failureCount = 0;
      this.recordReply();
      if (data !== 'pong') this.handlers.onEvent(JSON.parse(data));
    };
    this.socket.onclose = () => this.reconnectLater();
    this.awaitReply();
  }

  private recordReply(): void {
    this.isAwaitingReply = false;
    this.setTimer(() => this.sendPing(), PING_INTERVAL_MS);
  }

  private sendPing(): void {
    this.socket?.send('ping');
    this.awaitReply();
  }

  private awaitReply(): void {
    this.isAwaitingReply = true;
    this.setTimer(() => this.reconnectLater(), PING_INTERVAL_MS);
  }

  private reconnectLater(): void {
    this.close();
    this.handlers.onClose();
    const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** this.failureCount++);
    // The jitter keeps a hall full of phones from reconnecting at the same instant.
    this.setTimer(() => this.connect(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
