import { fireEvent, screen } from '@testing-library/react-native';

import { createCourier, createUser, renderScreen, replyWithFailure } from '../../../dev/testing';
import { CourierApplicationScreen } from './CourierApplicationScreen';
import { useCourierEvents } from './courierState';

const APPLICATION_ROUTE = 'PUT /couriers/me/application';
const pendingCourier = createCourier({ verification: 'pending', online: false, city: 'Fès' });

function Subject() {
  useCourierEvents();
  return <CourierApplicationScreen />;
}

function renderApplication(courier) {
  return renderScreen(Subject, { user: createUser(), api: { 'GET /couriers/me': { courier } } });
}

async function submitCity(city) {
  await fireEvent.changeText(await screen.findByLabelText('City'), city);
  await fireEvent.press(screen.getByRole('button', { name: 'Send application' }));
}

test('sends the vehicle and the trimmed city, then shows the pending state', async () => {
  const { api } = await renderApplication(null);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Bicycle' }));
  api.stub({
    [APPLICATION_ROUTE]: { courier: pendingCourier },
    'GET /couriers/me': { courier: pendingCourier },
  });

  await submitCity(' Fès ');

  await screen.findByText('Under review');
  expect(api.getRequests(APPLICATION_ROUTE)).toMatchObject([
    { body: { vehicleType: 'bicycle', city: 'Fès' } },
  ]);
});

test('refuses a blank city', async () => {
  await renderApplication(null);

  await submitCity('  ');

  expect(await screen.findByText('Enter your city.')).toBeOnTheScreen();
});

test('keeps the typed city when the request fails', async () => {
  const { api } = await renderApplication(null);
  api.stub({ [APPLICATION_ROUTE]: replyWithFailure('network') });

  await submitCity('Fès');

  await screen.findByText(/^Houma cannot be reached/);
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Fès');
});

test('shows a rejection live, and reopens the form with the earlier answers', async () => {
  const { api, emitEvent } = await renderApplication(pendingCourier);
  await screen.findByText('Under review');
  const courier = {
    ...pendingCourier,
    verification: 'rejected',
    rejectionReason: 'Expired insurance',
  };
  api.stub({ 'GET /couriers/me': { courier } });

  await emitEvent({ type: 'courier.updated' });

  await screen.findByText(/Expired insurance/);
  await fireEvent.press(screen.getByRole('button', { name: 'Correct and resubmit' }));
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Fès');
});
