export type SocketHandlers = {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
};

export type Socket = { send(text: string): void; close(): void };

/** Opens a WebSocket that carries `Authorization: Bearer <token>`. */
export type SocketFactory = (url: string, token: string, handlers: SocketHandlers) => Socket;
