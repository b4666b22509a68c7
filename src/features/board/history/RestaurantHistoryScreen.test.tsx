import { fireEvent, screen } from '@testing-library/react-native';

import {
  createId,
  createOrderRead,
  createUser,
  renderScreen,
  replyWithFailure,
} from '../../../../dev/testing';
import { RestaurantHistoryScreen } from './RestaurantHistoryScreen';

const HISTORY_ROUTE = 'GET /restaurants/:id/orders/history';
const TAKINGS_ROUTE = 'GET /restaurants/:id/takings';
const DAY_STUBS = {
  [HISTORY_ROUTE]: { items: [createOrderRead({ status: 'delivered' })], nextCursor: null },
  [TAKINGS_ROUTE]: {
    date: '2027-01-01',
    orderCount: 1,
    takingsMad: 90,
    cancelledCount: 0,
    rejectedCount: 0,
    modes: [{ mode: 'platform_delivery', orderCount: 1, takingsMad: 90 }],
  },
};

function renderHistory(api: object = DAY_STUBS) {
  const params = { restaurantId: createId() };
  return renderScreen(RestaurantHistoryScreen, { user: createUser(), params, api: { ...api } });
}

test('loads the orders and the takings of the previous business day', async () => {
  const { api } = await renderHistory();
  await screen.findByText('Takings for the day');

  await fireEvent.press(screen.getByRole('button', { name: 'Previous day' }));

  await screen.findByText('Takings for the day');
  expect(screen.getByText('31 December 2026')).toBeOnTheScreen();
  for (const route of [HISTORY_ROUTE, TAKINGS_ROUTE]) {
    expect(api.getRequests(route).at(-1)?.query).toEqual({ date: '2026-12-31' });
  }
});

test('reloads the orders and the takings with one Retry', async () => {
  const failure = replyWithFailure('timeout');
  const { api } = await renderHistory({ [HISTORY_ROUTE]: failure, [TAKINGS_ROUTE]: failure });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.stub(DAY_STUBS);

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Takings for the day')).toBeOnTheScreen();
  expect(screen.getByText(/^No\.\s1042/)).toBeOnTheScreen();
});
