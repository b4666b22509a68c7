import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { configureApiClient } from '../../api/apiClient';
import { useConnectionState, useRealtimeClient } from '../../api/realtimeHooks';
import { useServices } from '../../services/ServicesContext';
import { expireSession, restoreSession } from './sessionLifecycle';
import { getToken, useIsSignedIn, useSessionStore } from './sessionStore';
import { useAccountSync } from './useAccountSync';

/** Restores the session, gives its token to the API client and the socket, then renders the app. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const realtimeClient = useRealtimeClient();
  const connectionState = useConnectionState();
  const token = useSessionStore(state => state.token);
  const isSignedIn = useIsSignedIn();
  const isCacheRestoring = useIsRestoring();
  const [isRestored, setIsRestored] = useState(false);
  const [isReady, setIsReady] = useState(false);
  useAccountSync();

  useEffect(() => {
    configureApiClient({
      apiUrl: services.apiUrl,
      appVersion: services.deviceDetails.appVersion,
      getToken,
      onTokenRejected: () => expireSession(services, queryClient),
      onVersionUnsupported: () => useSessionStore.setState({ isVersionUnsupported: true }),
    });
    void restoreSession(services).then(() => setIsRestored(true));
  }, [services, queryClient]);

  useEffect(() => {
    if (token === null) {
      return;
    }
    realtimeClient.connect({ token, onTokenRejected: () => expireSession(services, queryClient) });
    return () => realtimeClient.disconnect();
  }, [token, realtimeClient, services, queryClient]);

  // The iOS keychain outlives a reinstall and the stored user does not: the socket then sends it.
  const isAwaitingUser = token !== null && !isSignedIn && connectionState !== 'disconnected';
  if (!isReady && isRestored && !isCacheRestoring && !isAwaitingUser) {
    setIsReady(true);
  }

  return isReady ? children : null;
}
