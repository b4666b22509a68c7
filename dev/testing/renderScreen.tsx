import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { QueryClient } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { createQueryClient } from '../../src/api/queryClient';
import { SheetProvider } from '../../src/components';
import { AppProviders } from '../../src/features/session/AppProviders';
import {
  createTestEnvironment,
  type EnvironmentOptions,
  type TestEnvironment,
} from './testEnvironment';

/** A screen with any route params. */
type ScreenComponent = ComponentType<never> | ((props: never) => ReactElement | null);
type Navigation = { name: string; params?: object };

type RenderOptions = EnvironmentOptions & {
  params?: object;
  /** Other screens to mount, by route name. */
  screens?: Record<string, ScreenComponent>;
};

type RenderedScreen = TestEnvironment & {
  queryClient: QueryClient;
  /** The last navigation to a route that is not mounted. */
  getLastNavigation(): Navigation | undefined;
  /** 'Subject' for the rendered screen, and 'Previous' after it calls `goBack`. */
  getCurrentRouteName(): string | undefined;
};

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

export async function renderScreen(
  Subject: ScreenComponent,
  options: RenderOptions = {},
): Promise<RenderedScreen> {
  const environment = createTestEnvironment(options);
  const queryClient = createQueryClient();
  const defaultOptions = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaultOptions,
    queries: { ...defaultOptions.queries, retry: false },
  });
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  const screens = { Previous: PreviousScreen, Subject, ...options.screens };
  const routes = [{ name: 'Previous' }, { name: 'Subject', params: options.params }];
  let lastNavigation: Navigation | undefined;

  await render(
    <AppProviders services={environment.services} queryClient={queryClient}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ index: 1, routes }}
        onUnhandledAction={({ payload }) => {
          const { name, params } = (payload ?? {}) as Navigation;
          lastNavigation = { name, params };
        }}
      >
        <SheetProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component as ComponentType} />
            ))}
          </Stack.Navigator>
        </SheetProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  await waitFor(() => {
    if (!navigationRef.isReady()) {
      throw new Error('The navigator is not mounted');
    }
  });

  return {
    ...environment,
    queryClient,
    getLastNavigation: () => lastNavigation,
    getCurrentRouteName: () => navigationRef.getCurrentRoute()?.name,
  };
}

export function renderWithProviders(
  element: ReactElement,
  options?: RenderOptions,
): Promise<RenderedScreen> {
  return renderScreen(() => element, options);
}
