import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { createDeviceCacheOptions } from './deviceCache';
import { isPrivateQuery } from './queryClient';
import { RealtimeClient } from './realtimeClient';
import { RealtimeContext } from './realtimeHooks';

type Props = { queryClient: QueryClient; children: ReactNode };

/** Provides the query cache and the socket, and refreshes both when the app or network returns. */
export function ApiProvider({ queryClient, children }: Props) {
  const { apiUrl, deviceDetails, networkMonitor, openSocket } = useServices();
  const [cacheOptions] = useState(() => createDeviceCacheOptions(deviceDetails.appVersion));
  const [realtimeClient] = useState(
    () => new RealtimeClient(`${apiUrl.replace(/^http/, 'ws')}/ws`, openSocket),
  );

  useEffect(
    () =>
      networkMonitor.subscribe(isOnline => {
        onlineManager.setOnline(isOnline);
        realtimeClient.checkConnection();
      }),
    [networkMonitor, realtimeClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        realtimeClient.checkConnection();
      }
    });
    return () => subscription.remove();
  }, [realtimeClient]);

  useEffect(
    () =>
      realtimeClient.addListener(event => {
        if (event.type === 'resync') {
          void queryClient.invalidateQueries({ predicate: isPrivateQuery });
        }
      }),
    [queryClient, realtimeClient],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={cacheOptions}>
      <RealtimeContext value={realtimeClient}>{children}</RealtimeContext>
    </PersistQueryClientProvider>
  );
}
