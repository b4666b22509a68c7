import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '../../components';
import { renderWithProviders } from '../../../dev/testing';
import { ErrorBoundary } from './ErrorBoundary';

test('shows a rendering error, and renders the screens again on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function UnreliableScreen() {
    if (isBroken) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary>
      <UnreliableScreen />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  await fireEvent.press(screen.getByRole('button', { name: /Retry|Try again/ }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
