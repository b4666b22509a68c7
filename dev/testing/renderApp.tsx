import { render, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import {
  createTestEnvironment,
  type EnvironmentOptions,
  type TestEnvironment,
} from './testEnvironment';

/** Not exported from the index, because it loads every screen. */
export async function renderApp(options: EnvironmentOptions = {}): Promise<TestEnvironment> {
  const environment = createTestEnvironment(options);
  await render(<App services={environment.services} />);
  await waitFor(() => {
    if (environment.services.phone.getState().isSplashScreenVisible) {
      throw new Error('The splash screen is still visible');
    }
  });
  return environment;
}
