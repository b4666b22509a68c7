import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '../../components';
import {
  createUser,
  pressButton,
  renderScreen,
  replyWithError,
  replyWithFailure,
} from '../../../dev/testing';
import { useAccountStore, useSessionStore } from '../session/sessionStore';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';
import { useOpenSignedIn } from './useOpenSignedIn';

const CODE_RESPONSE = { resendAfterSeconds: 60, expiresInSeconds: 300 };
const courier = createUser({ roles: ['customer', 'courier'] });
const session = { token: 'new-token', user: courier };

function CheckoutButton() {
  const openSignedIn = useOpenSignedIn();
  return <Button label="Checkout" onPress={() => openSignedIn({ name: 'Checkout' })} />;
}

function renderSignIn(api, Subject = SignInScreen) {
  return renderScreen(Subject, {
    screens: { SignIn: SignInScreen, SignInCode: SignInCodeScreen },
    api: { 'POST /auth/code': CODE_RESPONSE, 'POST /auth/verify': session, ...api },
  });
}

async function submitPhone(text = '0612345678') {
  await fireEvent.changeText(screen.getByLabelText('Phone number'), text);
  await pressButton('Get the code');
}

async function submitCode(code = '482917') {
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

afterEach(() => jest.useRealTimers());

test.each(['06 00 00 00 01', '+212 0600000001', '٠٦٠٠٠٠٠٠٠١', '600000001'])(
  'requests a code for %s in E.164',
  async text => {
    const { api } = await renderSignIn();

    await submitPhone(text);

    await screen.findByText('Enter the code');
    expect(api.getRequests()).toMatchObject([{ body: { phone: '+212600000001' } }]);
  },
);

test('refuses a landline without a request', async () => {
  const { api } = await renderSignIn();

  await submitPhone('0522123456');

  expect(await screen.findByText(/Enter a Moroccan mobile number/)).toBeOnTheScreen();
  expect(api.getRequests()).toEqual([]);
});

test('keeps the number when the server is unreachable', async () => {
  await renderSignIn({ 'POST /auth/code': replyWithFailure('network') });

  await submitPhone();

  expect(await screen.findByText(/Houma cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('6 12 34 56 78');
});

test('signs in at the sixth digit and opens the working role', async () => {
  const { services } = await renderSignIn();
  await submitPhone();

  await submitCode();

  await waitFor(() => expect(useAccountStore.getState().activeRole).toBe('courier'));
  expect(services.phone.getState().token).toBe('new-token');
});

test('continues to Checkout as a customer, whatever the other roles', async () => {
  const { getCurrentRouteName } = await renderSignIn({}, CheckoutButton);
  await pressButton('Checkout');
  await submitPhone();

  await submitCode();

  await waitFor(() => expect(getCurrentRouteName()).toBe('Subject'));
  expect(useSessionStore.getState().pendingDestination).toEqual({ name: 'Checkout' });
  expect(useAccountStore.getState().activeRole).toBe('customer');
});

test('asks a new user for a name, and sends it with the same code', async () => {
  const { api } = await renderSignIn({
    'POST /auth/verify': ({ body }) => (body.name ? session : replyWithError('name_required', 422)),
  });
  await submitPhone();
  await submitCode();

  await fireEvent.changeText(await screen.findByLabelText('Full name'), '  Salma Bennani ');
  await pressButton('Continue');

  await waitFor(() => expect(useAccountStore.getState().user).toEqual(courier));
  expect(api.getRequests().at(-1).body).toMatchObject({ code: '482917', name: 'Salma Bennani' });
});

test.each([
  ['code_incorrect', { remainingAttempts: 3 }, 'Wrong code. You have 3 attempts left.'],
  ['code_expired', null, 'This code has expired. Ask for a new one.'],
  ['code_attempts_exhausted', null, 'Too many wrong codes. Ask for a new one.'],
])('explains %s and disables Continue', async (code, details, expected) => {
  await renderSignIn({ 'POST /auth/verify': replyWithError(code, 422, details) });
  await submitPhone();

  await submitCode();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('sends the same code again on Continue after a timeout', async () => {
  const { api } = await renderSignIn({ 'POST /auth/verify': replyWithFailure('timeout') });
  await submitPhone();
  await submitCode();
  await screen.findByText(/taking too long/);

  api.stub({ 'POST /auth/verify': session });
  await pressButton('Continue');

  await waitFor(() => expect(useAccountStore.getState().user).toEqual(courier));
});

test('offers to resend the code only after the delay', async () => {
  jest.useFakeTimers();
  const { api } = await renderSignIn();
  await submitPhone();
  await screen.findByText(/Resend the code in/);

  await act(() => jest.advanceTimersByTime(61_000));
  await pressButton('Resend the code');

  await screen.findByText(/Resend the code in/);
  expect(api.getRequests('POST /auth/code')).toHaveLength(2);
});

test('returns to the pending code instead of requesting one that would be refused', async () => {
  const { api } = await renderSignIn();
  await submitPhone();
  await screen.findByText('Enter the code');
  await pressButton('Back');

  await submitPhone();

  await screen.findByText('Enter the code');
  expect(api.getRequests('POST /auth/code')).toHaveLength(1);
});
