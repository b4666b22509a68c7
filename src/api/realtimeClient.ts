import { createStore } from 'zustand';

import type { Socket, SocketFactory } from '../services/SocketFactory';
import type { ServerEvent } from './generated';
import { zServerEvent } from './generated/zod.gen';

export const HEARTBEAT_INTERVAL_MS = 20_000;
/** How long the handshake or a heartbeat may stay unanswered. */
export const RESPONSE_TIMEOUT_MS = 10_000;
export const MAX_RECONNECT_DELAY_MS = 15_000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const TOKEN_REJECTED_CLOSE_CODE = 4401;

/** `connecting` is the first attempt only: later attempts leave the state `disconnected`. */
export type ConnectionState = 'connecting' | 'connected' | 'disconnected';

type Credentials = { token: string; onTokenRejected(): void };
type ClientFrame = { type: 'heartbeat' } | { type: 'subscribe' | 'unsubscribe'; orderId: string };

/** The jitter keeps all phones from reconnecting at once after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Returns undefined for a malformed frame, and for an event that a newer server added. */
function parseEvent(text: string): ServerEvent | undefined {
  try {
    return zServerEvent.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The app's one WebSocket. After each gap in the connection, listeners get a `resync` event. */
export class RealtimeClient {
  readonly stateStore = createStore<ConnectionState>(() => 'connecting');
  private readonly listeners = new Set<(event: ServerEvent) => void>();
  private readonly subscriberCounts = new Map<string, number>();
  private credentials: Credentials | null = null;
  private socket: Socket | null = null;
  private failureCount = 0;
  private isAwaitingResponse = false;
  /** The next heartbeat, the response timeout or the next attempt: only one is ever pending. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly url: string,
    private readonly openSocket: SocketFactory,
  ) {}

  connect(credentials: Credentials): void {
    this.credentials = credentials;
    this.openConnection(credentials);
  }

  disconnect(): void {
    this.closeSocket();
    this.credentials = null;
    this.failureCount = 0;
    this.stateStore.setState('connecting');
  }

  /** Skips the backoff, or probes an open socket, which may have died while the app was suspended. */
  checkConnection(): void {
    if (this.credentials !== null && this.socket === null) {
      this.openConnection(this.credentials);
    } else if (this.isConnected() && !this.isAwaitingResponse) {
      this.sendHeartbeat();
    }
  }

  /** Returns the function that removes `listener`. */
  addListener(listener: (event: ServerEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns the function that ends this caller's subscription. */
  subscribeToOrder(orderId: string): () => void {
    this.subscriberCounts.set(orderId, (this.subscriberCounts.get(orderId) ?? 0) + 1);
    this.sendFrame({ type: 'subscribe', orderId });
    return () => {
      const remainingCount = (this.subscriberCounts.get(orderId) ?? 1) - 1;
      if (remainingCount > 0) {
        this.subscriberCounts.set(orderId, remainingCount);
      } else {
        this.subscriberCounts.delete(orderId);
        this.sendFrame({ type: 'unsubscribe', orderId });
      }
    };
  }

  private openConnection(credentials: Credentials): void {
    this.closeSocket();
    // A replaced socket can still report its close, which must not affect the current one.
    const socket: Socket = this.openSocket(this.url, credentials.token, {
      onOpen: () => this.socket === socket && this.handleOpen(),
      onMessage: text => this.socket === socket && this.handleMessage(text),
      onClose: code => this.socket === socket && this.handleClose(code),
    });
    this.socket = socket;
    this.awaitResponse();
  }

  private handleOpen(): void {
    const hasMissedEvents = this.stateStore.getState() === 'disconnected';
    this.stateStore.setState('connected');
    this.scheduleHeartbeat();
    this.subscriberCounts.forEach((_, orderId) => this.sendFrame({ type: 'subscribe', orderId }));
    if (hasMissedEvents) {
      this.emitEvent({ type: 'resync' });
    }
  }

  private handleMessage(text: string): void {
    // Reset here and not on open, so that a server that accepts and then closes is backed off.
    this.failureCount = 0;
    this.scheduleHeartbeat();
    const event = parseEvent(text);
    if (event !== undefined) {
      this.emitEvent(event);
    }
  }

  private handleClose(code?: number): void {
    const { credentials } = this;
    this.closeSocket();
    this.stateStore.setState('disconnected');
    if (code === TOKEN_REJECTED_CLOSE_CODE) {
      this.credentials = null;
      credentials?.onTokenRejected();
    } else {
      this.setTimer(() => this.checkConnection(), getReconnectDelayMs(this.failureCount++));
    }
  }

  private scheduleHeartbeat(): void {
    this.isAwaitingResponse = false;
    this.setTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  private sendHeartbeat(): void {
    this.awaitResponse();
    this.sendFrame({ type: 'heartbeat' });
  }

  private awaitResponse(): void {
    this.isAwaitingResponse = true;
    this.setTimer(() => this.handleClose(), RESPONSE_TIMEOUT_MS);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private closeSocket(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.socket = null;
    socket?.close();
  }

  private isConnected(): boolean {
    return this.stateStore.getState() === 'connected';
  }

  private sendFrame(frame: ClientFrame): void {
    if (this.isConnected()) {
      this.socket?.send(JSON.stringify(frame));
    }
  }

  private emitEvent(event: ServerEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
