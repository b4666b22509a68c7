import type { QueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ApiProvider } from '../../api/ApiProvider';
import { ToastHost } from '../../components';
import { useDirection } from '../../i18n';
import type { Services } from '../../services/Services';
import { ServicesContext } from '../../services/ServicesContext';
import { colors } from '../../theme';
import { SessionProvider } from './SessionProvider';

type Props = { services: Services; queryClient: QueryClient; children: ReactNode };

export function AppProviders({ services, queryClient, children }: Props) {
  // The `direction` style mirrors the layout at once, whereas I18nManager needs a restart.
  const direction = useDirection();
  return (
    <GestureHandlerRootView style={[styles.root, { direction }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <ServicesContext value={services}>
          <ApiProvider queryClient={queryClient}>
            <SessionProvider>{children}</SessionProvider>
          </ApiProvider>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
