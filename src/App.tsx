import { useState } from 'react';

import { createQueryClient } from './api/queryClient';
import { AppProviders } from './features/session/AppProviders';
import { ErrorBoundary } from './features/session/ErrorBoundary';
import { useSessionStore } from './features/session/sessionStore';
import { UnsupportedVersionScreen } from './features/session/UnsupportedVersionScreen';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  const isVersionUnsupported = useSessionStore(state => state.isVersionUnsupported);
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <ErrorBoundary>
        {isVersionUnsupported ? <UnsupportedVersionScreen /> : <RootNavigator />}
      </ErrorBoundary>
    </AppProviders>
  );
}
