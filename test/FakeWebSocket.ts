/** Replaces the global `WebSocket`. It stays silent until a test calls `receive`. */
export class FakeWebSocket {
  static latest: FakeWebSocket;
  readonly send = jest.fn();
  readonly close = jest.fn();
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (message: { data: string }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.latest = this;
  }

  receive(event: object) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
