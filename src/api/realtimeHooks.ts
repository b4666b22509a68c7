import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { ServerEvent } from './generated';
import type { ConnectionState, RealtimeClient } from './realtimeClient';

/** Live screens poll even while connected, because a published event can be lost. */
const CONNECTED_POLLING_INTERVAL_MS = 20_000;
const DISCONNECTED_POLLING_INTERVAL_MS = 4000;

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

export const RealtimeContext = createContext<RealtimeClient | null>(null);

export function useRealtimeClient(): RealtimeClient {
  const realtimeClient = useContext(RealtimeContext);
  if (realtimeClient === null) {
    throw new Error('useRealtimeClient must be called inside ApiProvider');
  }
  return realtimeClient;
}

export function useRealtimeEvent<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: EventOfType<Type>) => void,
): void {
  const realtimeClient = useRealtimeClient();
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) {
      listener(event as EventOfType<Type>);
    }
  });
  useEffect(() => realtimeClient.addListener(event => handleEvent(event)), [realtimeClient]);
}

/** Receives the order's `order.status` and `courier.ping` events while the caller is mounted. */
export function useOrderSubscription(orderId: string | undefined): void {
  const realtimeClient = useRealtimeClient();
  useEffect(
    () => (orderId === undefined ? undefined : realtimeClient.subscribeToOrder(orderId)),
    [realtimeClient, orderId],
  );
}

export function useConnectionState(): ConnectionState {
  return useStore(useRealtimeClient().stateStore);
}

export function usePollingIntervalMs(): number {
  return useConnectionState() === 'connected'
    ? CONNECTED_POLLING_INTERVAL_MS
    : DISCONNECTED_POLLING_INTERVAL_MS;
}
