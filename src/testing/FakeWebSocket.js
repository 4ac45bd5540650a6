// Replaces the global WebSocket in tests. The test plays the server's side.

export class FakeWebSocket {
  static instances = [];

  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close(code = 1006) {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  acceptConnection() {
    this.onopen();
    this.receiveEvent({ topic: 'ready' });
  }

  receiveEvent(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}

export const getLatestSocket = () => FakeWebSocket.instances.at(-1);
