import type { SocketFactory } from '../../src/services/SocketFactory';
import { subscribeToField, type FakePhone } from '../fakes/fakePhone';

const ABNORMAL_CLOSURE_CODE = 1006;

/**
 * A browser cannot set a WebSocket header. The token travels as a subprotocol, which the server's
 * development entry point turns into `Authorization`.
 */
export function createBrowserSocketFactory(phone: FakePhone): SocketFactory {
  return (url, token, handlers) => {
    if (!phone.getState().isOnline) {
      const timer = setTimeout(() => handlers.onClose(ABNORMAL_CLOSURE_CODE));
      return { send() {}, close: () => clearTimeout(timer) };
    }
    const socket = new WebSocket(url, ['bearer', token]);
    const unsubscribe = subscribeToField(phone, 'isOnline', () => socket.close());
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = event => handlers.onMessage(event.data);
    socket.onclose = event => {
      unsubscribe();
      handlers.onClose(phone.getState().isOnline ? event.code : ABNORMAL_CLOSURE_CODE);
    };
    return socket;
  };
}
