/** Replaces the global WebSocket in tests. A test drives it by calling its handlers. */
export class FakeWebSocket {
  /** The sockets of the current test, oldest first. */
  static instances = [];

  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }
}
