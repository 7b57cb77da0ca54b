import type { ServerEvent } from '../api';

interface EventSocketOptions {
  apiUrl: string;
  getToken(): string | null;
  onEvent(event: ServerEvent): void;
}

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The server's change notifications. It reconnects with backoff until `close`. */
export class EventSocket {
  /** True while the server has accepted the token and sends events. */
  isReady = false;
  private socket: WebSocket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  constructor(private readonly options: EventSocketOptions) {}

  open(): void {
    this.close();
    const socket = new WebSocket(
      `${this.options.apiUrl.replace(/^http/, 'ws')}/events`,
    );
    socket.onopen = () =>
      socket.send(JSON.stringify({ token: this.options.getToken() }));
    socket.onmessage = message => this.handleEvent(JSON.parse(message.data));
    socket.onclose = () => this.scheduleReconnect();
    this.socket = socket;
  }

  close(): void {
    clearTimeout(this.reconnectTimer);
    this.isReady = false;
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'ready') {
      this.isReady = true;
      this.reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
    }
    this.options.onEvent(event);
  }

  private scheduleReconnect(): void {
    this.isReady = false;
    this.reconnectTimer = setTimeout(() => this.open(), this.reconnectDelayMs);
    this.reconnectDelayMs = Math.min(
      this.reconnectDelayMs * 2,
      MAX_RECONNECT_DELAY_MS,
    );
  }
}
