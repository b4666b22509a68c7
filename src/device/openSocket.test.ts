import { once } from 'node:events';

import { openSocket } from './openSocket';

// The package's browser entry, which the preset would resolve, only throws.
const { WebSocket, WebSocketServer } = require('../../node_modules/ws/index.js');

test('sends the token as a header, and reports frames and the close code', async () => {
  // Like React Native's class, `ws` takes headers as the third argument.
  global.WebSocket = class extends WebSocket {
    constructor(url, _protocols, options) {
      super(url, options);
    }
  };
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  server.on('connection', (connection, request) => {
    connection.send(request.headers.authorization);
    connection.close(4401);
  });
  const onMessage = jest.fn();

  const closeCode = await new Promise(onClose =>
    openSocket(`ws://127.0.0.1:${server.address().port}`, 'token-1', {
      onOpen: jest.fn(),
      onMessage,
      onClose,
    }),
  );
  server.close();

  expect(onMessage).toHaveBeenCalledWith('Bearer token-1');
  expect(closeCode).toBe(4401);
});
