import { screen } from '@testing-library/react-native';

import { createUser } from './testing';
import { renderApp } from './testing/renderApp';

test('opens', async () => {
  await renderApp({ user: createUser() });
  expect(screen.getByText('Salma Bennani')).toBeOnTheScreen();
});
