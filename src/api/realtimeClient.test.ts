import type { SocketHandlers } from '../services/SocketFactory';
import {
  HEARTBEAT_INTERVAL_MS,
  MAX_RECONNECT_DELAY_MS,
  RealtimeClient,
  RESPONSE_TIMEOUT_MS,
} from './realtimeClient';

type TestSocket = SocketHandlers & { frames: unknown[]; isClosed: boolean };

const ABNORMAL_CLOSE_CODE = 1006;

function createOpenClient() {
  const sockets: TestSocket[] = [];
  const client = new RealtimeClient('ws://api.houma.invalid/ws', (_url, _token, handlers) => {
    const socket: TestSocket = { ...handlers, frames: [], isClosed: false };
    sockets.push(socket);
    return {
      send: text => socket.frames.push(JSON.parse(text)),
      close: () => (socket.isClosed = true),
    };
  });
  const listener = jest.fn();
  const onTokenRejected = jest.fn();
  client.addListener(listener);
  client.connect({ token: 'token', onTokenRejected });
  sockets[0].onOpen();
  return { client, sockets, listener, onTokenRejected };
}

/** Fails the newest socket, and returns the time until the next attempt. */
function measureReconnectDelayMs(sockets: TestSocket[]) {
  const startMs = Date.now();
  sockets.at(-1).onClose(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('reconnects when no frame arrives and no close is reported', () => {
  const { client, sockets } = createOpenClient();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(sockets[0]).toMatchObject({ frames: [{ type: 'heartbeat' }], isClosed: true });
  expect(client.stateStore.getState()).toBe('disconnected');
  jest.advanceTimersByTime(1000);
  expect(sockets).toHaveLength(2);
});

test('keeps a socket that answers the heartbeat', () => {
  const { sockets } = createOpenClient();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  sockets[0].onMessage('{"type":"heartbeat"}');
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(sockets[0].isClosed).toBe(false);
});

test('abandons a handshake that never completes', () => {
  const { sockets } = createOpenClient();
  measureReconnectDelayMs(sockets);

  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(sockets[1].isClosed).toBe(true);
});

test.each([
  [1, [1000, 2000, 4000, 8000, 15_000, 15_000]],
  [0, [500, 1000, 2000, 4000, 7500, 7500]],
])('doubles the delay up to its cap, with a jitter draw of %d', (draw, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(draw);
  const { sockets } = createOpenClient();

  expect(expected.map(() => measureReconnectDelayMs(sockets))).toEqual(expected);
});

test('resets the backoff once a frame arrives', () => {
  const { sockets } = createOpenClient();
  [1, 2, 3].forEach(() => measureReconnectDelayMs(sockets));
  sockets[3].onOpen();
  sockets[3].onMessage('{"type":"heartbeat"}');

  expect(measureReconnectDelayMs(sockets)).toBeLessThanOrEqual(1000);
});

test('resubscribes and emits resync after a reconnection', () => {
  const { client, sockets, listener } = createOpenClient();
  client.subscribeToOrder('a');
  measureReconnectDelayMs(sockets);

  sockets[1].onOpen();

  expect(sockets[1].frames).toEqual([{ type: 'subscribe', orderId: 'a' }]);
  expect(listener.mock.calls).toEqual([[{ type: 'resync' }]]);
});

test('unsubscribes only after the last subscriber of an order', () => {
  const { client, sockets } = createOpenClient();
  const [unsubscribeFirst, unsubscribeSecond] = ['a', 'a'].map(id => client.subscribeToOrder(id));

  unsubscribeFirst();
  expect(sockets[0].frames).not.toContainEqual({ type: 'unsubscribe', orderId: 'a' });
  unsubscribeSecond();
  expect(sockets[0].frames).toContainEqual({ type: 'unsubscribe', orderId: 'a' });
});

test('reports close code 4401 and does not reconnect', () => {
  const { client, sockets, onTokenRejected } = createOpenClient();

  sockets[0].onClose(4401);
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);
  client.checkConnection();

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('ignores the late close of a replaced socket', () => {
  const { client, sockets } = createOpenClient();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1000);
  sockets[1].onOpen();

  sockets[0].onClose(ABNORMAL_CLOSE_CODE);

  expect(client.stateStore.getState()).toBe('connected');
});

test('checkConnection skips the backoff', () => {
  const { client, sockets } = createOpenClient();
  sockets[0].onClose(ABNORMAL_CLOSE_CODE);

  client.checkConnection();

  expect(sockets).toHaveLength(2);
});

test('checkConnection detects an open socket that has died', () => {
  const { client, sockets } = createOpenClient();

  client.checkConnection();
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(sockets[0].isClosed).toBe(true);
});

test.each(['not json', '{"type":"unknown"}', '{"type":"order.status"}'])(
  'drops the frame %s',
  text => {
    const { sockets, listener } = createOpenClient();

    sockets[0].onMessage(text);

    expect(listener).not.toHaveBeenCalled();
  },
);
