import { afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { Role, ServerEvent, UserRead } from '../../src/api/generated';
import {
  getWorkingRole,
  useAccountStore,
  useSessionStore,
} from '../../src/features/session/sessionStore';
import { resetPersistedStores } from '../../src/services/persistedStore';
import { type ApiStub, type ApiStubs, installApiStub } from './apiStub';

export const TEST_TOKEN = 'test-token';

export type EnvironmentOptions = {
  /** Without it, the app starts for a guest. */
  user?: UserRead;
  /** Defaults to the user's working role. */
  role?: Role;
  phone?: Parameters<typeof createFakeServices>[0];
  api?: ApiStubs;
};

export type TestEnvironment = {
  api: ApiStub;
  services: FakeServices;
  emitEvent(event: ServerEvent): Promise<void>;
};

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  Object.assign(AppState, { currentState: 'active' });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  await cleanup();
  focusManager.setFocused(undefined);
  useSessionStore.setState(useSessionStore.getInitialState());
  resetPersistedStores();
  await AsyncStorage.clear();
});

export async function setAppState(appState: AppStateStatus): Promise<void> {
  Object.assign(AppState, { currentState: appState });
  await act(async () => appStateListeners.forEach(listener => listener(appState)));
}

/** Prepares the phone as an earlier launch would have left it, and the server's answers. */
export function createTestEnvironment(options: EnvironmentOptions): TestEnvironment {
  const { user, role } = options;
  const services = createFakeServices({ token: user ? TEST_TOKEN : null, ...options.phone });
  if (user) {
    useAccountStore.setState({ user, activeRole: role ?? getWorkingRole(user) });
  }
  const stubs = { ...(user && { 'GET /users/me': user }), ...options.api };
  return {
    services,
    api: installApiStub(stubs, () => services.phone.getState().isOnline),
    emitEvent: event => act(async () => services.socketServer.sendEvent(event)),
  };
}
