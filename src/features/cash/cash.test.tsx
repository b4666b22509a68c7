import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { StatementRead } from '../../api/generated';
import { createId, createUser, renderScreen, replyWithFailure } from '../../../dev/testing';
import type { CashSide } from './cashQueries';
import { EarningsScreen } from './EarningsScreen';
import { StatementScreen } from './StatementScreen';

const EMPTY_PAGE = { items: [], nextCursor: null };
const PAYMENT_ROUTE = 'POST /restaurants/:id/statements/:courierId/payments';
const REFUND_ROUTE = 'POST /couriers/me/statements/:id/refunds';
const TOTALS = {
  deliveryCount: 1,
  collectedMad: 87,
  keptMad: 10,
  owedMad: 77,
  paidMad: 0,
  balanceMad: 77,
  advanceMad: 0,
  dueMad: 77,
};
const PAYMENT = {
  id: createId(),
  kind: 'payment',
  amountMad: 12.5,
  orderId: null,
  orderNumber: null,
  reason: null,
  createdAt: '2027-01-11T12:00:00Z',
};

async function press(name: string, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function submitAmount(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Amount received'), text);
  await press('Save');
}

function renderStatement(side: CashSide, overrides: Partial<StatementRead> = {}) {
  const ids = { restaurantId: createId(), courierId: createId() };
  const names = { courierName: 'Youssef', restaurantName: 'Dar Lalla Zhor' };
  const statement = { ...TOTALS, ...ids, ...names, ...overrides };
  return renderScreen(StatementScreen, {
    user: createUser(),
    params: { side, period: 'day', ...ids },
    api: {
      'GET /restaurants/:id/statements/:courierId': statement,
      'GET /restaurants/:id/statements/:courierId/payments': EMPTY_PAGE,
      'GET /couriers/me/statements/:id': statement,
      'GET /couriers/me/statements/:id/payments': EMPTY_PAGE,
      [PAYMENT_ROUTE]: PAYMENT,
      [REFUND_ROUTE]: PAYMENT,
    },
  });
}

function renderEarnings(totals = TOTALS) {
  return renderScreen(EarningsScreen, {
    user: createUser(),
    api: {
      'GET /couriers/me/earnings': { ...totals, firstDate: '2027-01-11', lastDate: '2027-01-17' },
      'GET /couriers/me/jobs': EMPTY_PAGE,
    },
  });
}

test.each(['12,50', '١٢٫٥٠'])('records the typed amount %s as 12.50', async text => {
  const { api } = await renderStatement('restaurant');

  await press('Record a payment');
  await submitAmount(text);

  await waitFor(() =>
    expect(api.getRequests(PAYMENT_ROUTE)).toMatchObject([{ body: { amountMad: 12.5 } }]),
  );
});

test.each([
  ['12,505', /two/i],
  ['0', /above 0/],
])('refuses the typed amount %s with the reason', async (text, reason) => {
  const { api } = await renderStatement('restaurant');

  await press('Record a payment');
  await submitAmount(text);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(api.getRequests(PAYMENT_ROUTE)).toEqual([]);
});

test('retries a timed-out payment with the same idempotency key', async () => {
  const { api } = await renderStatement('restaurant');
  api.stub({ [PAYMENT_ROUTE]: replyWithFailure('timeout') });
  await press('Record a payment');
  await submitAmount('20');
  await waitFor(() => expect(api.getRequests(PAYMENT_ROUTE)).toHaveLength(1));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());

  await press('Save');

  await waitFor(() => expect(api.getRequests(PAYMENT_ROUTE)).toHaveLength(2));
  const keys = api.getRequests(PAYMENT_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('gives a courier who owes no way to record a payment', async () => {
  await renderStatement('courier');

  expect(await screen.findByText('You owe')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Record/ })).toBeNull();
});

test('lets a courier record a refund of the whole amount that the restaurant owes', async () => {
  const { api } = await renderStatement('courier', { paidMad: 122, balanceMad: -45, dueMad: -45 });

  await press('Record a refund');
  await press('Save');

  await waitFor(() =>
    expect(api.getRequests(REFUND_ROUTE)).toMatchObject([{ body: { amountMad: 45 } }]),
  );
});

test('shows the balance of other days, so that the rows add up to the amount owed', async () => {
  await renderEarnings({ ...TOTALS, balanceMad: 97.1, dueMad: 97.1 });

  expect(await screen.findByText('Balance from other days')).toBeOnTheScreen();
  expect(screen.getByText('20.10 MAD')).toBeOnTheScreen();
});

test("steps back from the server's first date of the period", async () => {
  const { api } = await renderEarnings();
  await press('Week', 'tab');
  await screen.findByText('1 job delivered');

  await press('Previous week');

  expect(await screen.findByText('Week of 4 January 2027')).toBeOnTheScreen();
  expect(api.getRequests('GET /couriers/me/earnings').at(-1)?.query).toEqual({
    period: 'week',
    date: '2027-01-10',
  });
});
