import type { SocketFactory } from '../services/SocketFactory';

const ABNORMAL_CLOSE_CODE = 1006;

export const openSocket: SocketFactory = (url, token, handlers) => {
  const socket = new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = ({ data }) => handlers.onMessage(data);
  // A failed connection also ends in a close event, so there is no error handler.
  socket.onclose = ({ code }) => handlers.onClose(code ?? ABNORMAL_CLOSE_CODE);
  return socket;
};
