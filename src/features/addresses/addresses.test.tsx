import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import {
  createAddressRead,
  createUser,
  pressButton,
  renderScreen,
  replyWithError,
  replyWithFailure,
} from '../../../dev/testing';
import { AddressFormScreen } from './AddressFormScreen';
import { getLabelKind } from './addressLabel';
import { AddressListScreen } from './AddressListScreen';

const user = createUser();
const home = createAddressRead({ isDefault: true, text: 'Gauthier, Casablanca' });
const work = createAddressRead({ label: 'Work', details: '112 Palmiers' });

function renderList(api = {}) {
  return renderScreen(AddressListScreen, {
    user,
    api: { 'GET /addresses': [home, work], ...api },
    screens: { AddressForm: AddressFormScreen },
  });
}

async function typeDetails(text) {
  await fireEvent.changeText(await screen.findByLabelText('Street, building, floor'), text);
}

test.each([
  ['Maison', 'home'],
  ['العمل', 'work'],
  ['Chez Mama', 'other'],
])('recognises the label "%s" in any language', (label, expectedKind) => {
  expect(getLabelKind(label)).toBe(expectedKind);
});

describe('list', () => {
  test('shows the empty state after Retry on a failed load', async () => {
    const { api } = await renderList({ 'GET /addresses': replyWithFailure('network') });
    await screen.findByRole('button', { name: 'Retry' });
    api.stub({ 'GET /addresses': [] });

    await pressButton('Retry');

    expect(await screen.findByText('No addresses yet')).toBeOnTheScreen();
  });

  test('moves the default, also when the refetch fails', async () => {
    const { api } = await renderList({ 'PATCH /addresses/:id': { ...work, isDefault: true } });
    await screen.findByText('112 Palmiers');
    api.stub({ 'GET /addresses': replyWithFailure('network') });

    await pressButton('Set as default, Work');

    expect(await screen.findByRole('button', { name: 'Set as default, Home' })).toBeOnTheScreen();
    expect(screen.getAllByText('Default')).toHaveLength(1);
  });

  test('deletes an address only after a confirmation', async () => {
    const { api } = await renderList({ 'DELETE /addresses/:id': null });
    await pressButton('Delete, Work');
    expect(api.getRequests('DELETE /addresses/:id')).toEqual([]);
    api.stub({ 'GET /addresses': [home] });

    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('112 Palmiers')).toBeNull());
    expect(api.getRequests('DELETE /addresses/:id')[0].path).toContain(work.id);
  });

  test('closes the confirmation when the address is already deleted', async () => {
    const { api } = await renderList({ 'DELETE /addresses/:id': replyWithError('not_found', 404) });
    await pressButton('Delete, Work');
    api.stub({ 'GET /addresses': [home] });

    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('112 Palmiers')).toBeNull());
  });
});

describe('form', () => {
  test('repeats the idempotency key when saving again after a timeout', async () => {
    const app = await renderList({
      'GET /addresses': [],
      'POST /addresses': replyWithFailure('timeout'),
    });
    await pressButton('Add address');
    await typeDetails('7 derb El Ward');
    await pressButton('Save address');
    await screen.findByText(getErrorMessage(new ApiError('timeout', '')));
    app.api.stub({ 'POST /addresses': work });

    await pressButton('Save address');

    await waitFor(() => expect(app.getCurrentRouteName()).toBe('Subject'));
    const keys = app.api
      .getRequests('POST /addresses')
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('saves a custom label with the reverse-geocoded text, then returns', async () => {
    const app = await renderList({ 'POST /addresses': createAddressRead() });
    await pressButton('Add address');
    await fireEvent.changeText(await screen.findByLabelText('Address name'), ' Chez Mama ');
    await typeDetails('7 derb El Ward');

    await pressButton('Save address');

    await waitFor(() => expect(app.getCurrentRouteName()).toBe('Subject'));
    expect(app.api.getRequests('POST /addresses')[0].body).toMatchObject({
      label: 'Chez Mama',
      text: 'Maârif, Casablanca',
      details: '7 derb El Ward',
      isDefault: false,
    });
  });

  test('keeps the pin and the text of an address whose details are edited', async () => {
    const app = await renderList({ 'PATCH /addresses/:id': home });
    await pressButton('Edit, Home');
    await typeDetails('26 rue des Orangers');

    await pressButton('Save address');

    await waitFor(() => expect(app.getCurrentRouteName()).toBe('Subject'));
    const { text, lat, lng } = home;
    expect(app.api.getRequests('PATCH /addresses/:id')[0].body).toMatchObject({
      text,
      lat,
      lng,
      details: '26 rue des Orangers',
    });
  });

  test('requires the street or the building', async () => {
    await renderList();
    await pressButton('Edit, Home');
    await typeDetails('   ');

    await pressButton('Save address');

    expect(await screen.findByText('Enter the street or the building.')).toBeOnTheScreen();
  });

  test('shows a failed save and keeps the typed text', async () => {
    await renderList({
      'GET /addresses': [],
      'POST /addresses': replyWithError('address_limit_reached', 409),
    });
    await pressButton('Add address');
    await typeDetails('7 derb El Ward');

    await pressButton('Save address');

    expect(await screen.findByText(/too many addresses/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('7 derb El Ward')).toBeOnTheScreen();
  });

  test('asks before it discards typed text', async () => {
    const app = await renderList();
    await pressButton('Add address');
    await typeDetails('7 derb El Ward');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(app.getCurrentRouteName()).toBe('AddressForm');
  });

  test('cannot be saved with a pin outside Morocco', async () => {
    const { services } = await renderList();
    services.geocodeService = { ...services.geocodeService, reverseGeocode: () => null };

    await pressButton('Add address');

    expect(await screen.findByText('The pin is outside Morocco')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save address' })).toBeDisabled();
  });

  test('returns to Checkout with the new address', async () => {
    const app = await renderScreen(AddressFormScreen, {
      user,
      params: { isForCheckout: true },
      api: { 'GET /addresses': [], 'POST /addresses': work },
    });
    await typeDetails('112 Palmiers');

    await pressButton('Save address');

    await waitFor(() =>
      expect(app.getLastNavigation()).toEqual({ name: 'Checkout', params: { addressId: work.id } }),
    );
  });
});
