import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Text } from '../../components';
import {
  createCourier,
  createCourierUser,
  createDelivery,
  createJobOffer,
  renderWithProviders,
  replyWithError,
  replyWithFailure,
} from '../../../dev/testing';
import { useSessionStore } from '../session/sessionStore';
import { useCourierEvents } from './courierState';
import { JobOfferHost } from './JobOfferHost';

const ACCEPT_ROUTE = 'POST /couriers/me/offers/:id/accept';

function Host() {
  useCourierEvents();
  return (
    <JobOfferHost>
      <Text>Covered screen</Text>
    </JobOfferHost>
  );
}

async function renderOffer(offer = createJobOffer()) {
  const app = await renderWithProviders(<Host />, {
    user: createCourierUser(),
    role: 'customer',
    api: { 'GET /couriers/me': { courier: createCourier({ offer }) } },
  });
  await screen.findByRole('button', { name: 'Accept' });
  return {
    ...app,
    getSounds: () => app.services.phone.getState().loopingSounds,
    stubCourier: changes =>
      app.api.stub({ 'GET /couriers/me': { courier: createCourier(changes) } }),
  };
}

async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
}

test('covers the open screen, rings, and names the neighbourhood of the pin', async () => {
  const { getSounds } = await renderOffer(
    createJobOffer({ dropArea: { text: 'Rue des Orangers', lat: 33.585, lng: -7.633 } }),
  );

  expect(getSounds()).toEqual(['job_offer']);
  expect(screen.getByText('Maârif, Casablanca')).toBeOnTheScreen();
  expect(screen.queryByText(/Orangers/)).toBeNull();
  expect(screen.queryByText('Covered screen')).toBeNull();
});

test('opens the delivery and stops ringing at acceptance', async () => {
  const order = createDelivery();
  const { api, getSounds, stubCourier } = await renderOffer();
  api.stub({ [ACCEPT_ROUTE]: order });
  stubCourier({ activeOrderId: order.id });

  await pressButton('Accept');

  await screen.findByText('Covered screen');
  expect(getSounds()).toEqual([]);
  expect(useSessionStore.getState().pendingDestination).toEqual({
    name: 'Delivery',
    params: { orderId: order.id },
  });
});

test('closes and stops ringing at a decline', async () => {
  const { api, getSounds, stubCourier } = await renderOffer();
  api.stub({ 'POST /couriers/me/offers/:id/decline': { courier: createCourier() } });
  stubCourier();

  await pressButton('Decline');

  await screen.findByText('Covered screen');
  expect(getSounds()).toEqual([]);
});

test('stays open and ringing when the answer is not sent', async () => {
  const { api, getSounds } = await renderOffer();
  api.stub({ [ACCEPT_ROUTE]: replyWithFailure('network') });

  await pressButton('Accept');

  await screen.findByText(/^Houma cannot be reached/);
  expect(getSounds()).toEqual(['job_offer']);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
});

test('closes when the server recorded an acceptance whose response was lost', async () => {
  const offer = createJobOffer();
  const { api, stubCourier } = await renderOffer(offer);
  api.stub({ [ACCEPT_ROUTE]: replyWithFailure('timeout') });
  stubCourier({ activeOrderId: offer.orderId });

  await pressButton('Accept');

  expect(await screen.findByText('Covered screen')).toBeOnTheScreen();
});

test('explains a lost race', async () => {
  const { api, getSounds } = await renderOffer();
  api.stub({ [ACCEPT_ROUTE]: replyWithError('offer_closed', 409) });

  await pressButton('Accept');

  await screen.findByText('Job no longer available');
  expect(getSounds()).toEqual([]);
});

test('expires at its deadline without the server, and stays closed', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { getSounds, emitEvent } = await renderOffer();

  jest.setSystemTime(Date.now() + 60_000);

  await screen.findByText('Offer expired', {}, { timeout: 2000 });
  expect(getSounds()).toEqual([]);
  await pressButton('Close');
  await emitEvent({ type: 'courier.updated' });
  expect(screen.getByText('Covered screen')).toBeOnTheScreen();
  jest.useRealTimers();
});

test('stops ringing for a withdrawn offer and rings for the next', async () => {
  const { emitEvent, getSounds, stubCourier } = await renderOffer();
  stubCourier();
  await emitEvent({ type: 'courier.updated' });
  await screen.findByText('Job no longer available');
  expect(getSounds()).toEqual([]);

  const offer = createJobOffer();
  stubCourier({ offer });
  await emitEvent({ type: 'job.offer', offerId: offer.id, orderId: offer.orderId });

  await waitFor(() => expect(getSounds()).toEqual(['job_offer']));
});
