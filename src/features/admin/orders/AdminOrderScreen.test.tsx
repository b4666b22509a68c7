import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { OrderAction } from '../../../api/generated';
import { createId, createOrderRead, createUser, renderScreen } from '../../../../dev/testing';
import { pressButton } from '../../../../dev/testing/pressButton';
import { AdminOrderScreen } from './AdminOrderScreen';

const REASSIGN_ROUTE = 'POST /admin/orders/:id/reassign';
const CANCEL_ROUTE = 'POST /admin/orders/:id/cancel';

function renderOrder(allowedActions: OrderAction[]) {
  const courier = { name: 'Youssef', phone: '+212600000003' };
  const order = createOrderRead({
    capacity: 'admin',
    status: 'ready',
    allowedActions,
    courier,
    courierId: createId(),
  });
  return renderScreen(AdminOrderScreen, {
    user: createUser({ roles: ['admin'] }),
    params: { orderId: order.id },
    api: {
      'GET /admin/orders/:id': {
        order,
        customerId: createId(),
        attentionReasons: ['courier_silent'],
      },
      [REASSIGN_ROUTE]: {},
      [CANCEL_ROUTE]: {},
    },
  });
}

test('shows only the actions that the server allows', async () => {
  await renderOrder(['cancel']);

  expect(await screen.findByRole('button', { name: 'Cancel order' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Confirm delivery|another courier/ })).toBeNull();
});

test('calls the courier', async () => {
  const { services } = await renderOrder([]);

  await pressButton('Call Youssef');

  expect(services.phone.getState().openedUrls).toEqual(['tel:+212600000003']);
});

test('reassigns only after a confirmation', async () => {
  const { api } = await renderOrder(['reassign']);
  await pressButton('Find another courier');
  await screen.findByText(/The search starts again/);
  expect(api.getRequests(REASSIGN_ROUTE)).toEqual([]);

  await pressButton('Find another courier');

  await waitFor(() => expect(api.getRequests(REASSIGN_ROUTE)).toHaveLength(1));
});

test('cancels with the typed reason', async () => {
  const { api } = await renderOrder(['cancel']);
  await pressButton('Cancel order');

  await fireEvent.changeText(await screen.findByLabelText('Reason'), 'Road closed');
  await pressButton('Cancel order');

  await waitFor(() =>
    expect(api.getRequests(CANCEL_ROUTE)).toMatchObject([{ body: { reason: 'Road closed' } }]),
  );
});
