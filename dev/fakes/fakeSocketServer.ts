import type { SocketFactory, SocketHandlers } from '../../src/services/SocketFactory';

/** An in-memory peer for the app's socket, for tests that run without the server. */
export type FakeSocketServer = {
  openSocket: SocketFactory;
  /** The parsed frames that the app has sent, oldest first. */
  receivedFrames: unknown[];
  sendEvent(event: object): void;
  closeSockets(code: number): void;
};

export function createFakeSocketServer(): FakeSocketServer {
  const connections = new Set<SocketHandlers>();
  const receivedFrames: unknown[] = [];
  return {
    receivedFrames,
    openSocket(_url, _token, handlers) {
      connections.add(handlers);
      Promise.resolve().then(() => connections.has(handlers) && handlers.onOpen());
      return {
        send: text => receivedFrames.push(JSON.parse(text)),
        close: () => connections.delete(handlers),
      };
    },
    sendEvent: event => connections.forEach(handlers => handlers.onMessage(JSON.stringify(event))),
    closeSockets(code) {
      const closedConnections = [...connections];
      connections.clear();
      closedConnections.forEach(handlers => handlers.onClose(code));
    },
  };
}
