import { screen } from '@testing-library/react-native';

import { createOrderRead, createUser, renderScreen } from '../../../dev/testing';
import { ReceiptScreen } from './ReceiptScreen';

test('shows an address saved as "Maison" under its label in the current language', async () => {
  const order = createOrderRead({ status: 'delivered', isActive: false });

  await renderScreen(ReceiptScreen, {
    user: createUser(),
    params: { orderId: order.id },
    api: { 'GET /orders/:id': order },
  });

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
