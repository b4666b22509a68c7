import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createId, createUser, renderScreen, replyWithFailure } from '../../../../dev/testing';
import { pressButton } from '../../../../dev/testing/pressButton';
import { AdminStatementScreen } from './AdminStatementScreen';

const ADJUSTMENT_ROUTE = 'POST /admin/cash-adjustments';
const IDS = { courierId: createId(), restaurantId: createId() };
const STATEMENT = {
  ...IDS,
  courierName: 'Youssef',
  restaurantName: 'Al Amal',
  deliveryCount: 1,
  collectedMad: 55,
  keptMad: 10,
  owedMad: 45,
  paidMad: 0,
  balanceMad: 45,
  advanceMad: 0,
  dueMad: 45,
};

/** Every save times out, so the form stays open. */
async function fillAdjustment(direction: RegExp, amountText: string) {
  const rendered = await renderScreen(AdminStatementScreen, {
    user: createUser({ roles: ['admin'] }),
    params: { ...IDS, period: 'month' },
    api: {
      'GET /admin/couriers/:id/statements/:restaurantId': STATEMENT,
      'GET /admin/couriers/:id/statements/:restaurantId/payments': { items: [], nextCursor: null },
      [ADJUSTMENT_ROUTE]: replyWithFailure('timeout'),
    },
  });
  await pressButton('Adjust the balance');
  await pressButton(direction, 'radio');
  await fireEvent.changeText(screen.getByLabelText('Amount'), amountText);
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Typing mistake');
  return rendered;
}

test.each([
  [/courier’s favour/, 50.5, /The restaurant owes 5\.50/],
  [/restaurant’s favour/, -50.5, /The courier owes 95\.50/],
])('previews and sends an adjustment in the %s', async (direction, amountMad, balanceText) => {
  const { api } = await fillAdjustment(direction, '50,5');
  expect(screen.getByText(balanceText)).toBeOnTheScreen();

  await pressButton('Save adjustment');

  await waitFor(() =>
    expect(api.getRequests(ADJUSTMENT_ROUTE)).toMatchObject([{ body: { ...IDS, amountMad } }]),
  );
});

test('retries a timed-out adjustment with the same idempotency key', async () => {
  const { api } = await fillAdjustment(/courier’s favour/, '20');
  await pressButton('Save adjustment');
  await screen.findByText(/taking too long/);

  await pressButton('Save adjustment');

  await waitFor(() => expect(api.getRequests(ADJUSTMENT_ROUTE)).toHaveLength(2));
  const keys = api.getRequests(ADJUSTMENT_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
