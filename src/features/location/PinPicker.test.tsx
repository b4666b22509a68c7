import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { showMessage } from 'react-native-flash-message';

import { geocodeService } from '../../services/geocode';
import { pressButton, renderWithProviders } from '../../../dev/testing';
import { PinPicker } from './PinPicker';

const RABAT = { lat: 34.02, lng: -6.84 };
const PARIS = { lat: 48.86, lng: 2.35 };

async function renderPicker(phone = {}) {
  const onChange = jest.fn();
  const { services } = await renderWithProviders(
    <PinPicker value={{ lat: 33.58, lng: -7.63 }} onChange={onChange} onBack={jest.fn()} />,
    { phone },
  );
  services.geocodeService = geocodeService;
  return { onChange };
}

test('moves the pin to the position of the phone', async () => {
  const { onChange } = await renderPicker({ position: RABAT });

  await pressButton('Use my position');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(RABAT));
});

test.each([
  ['is not allowed', { whenInUsePermission: 'denied', promptAnswer: 'denied' }],
  ['was not found', { position: null }],
  ['outside Morocco', { position: PARIS }],
])('keeps the pin and says "%s"', async (expectedText, phone) => {
  const { onChange } = await renderPicker(phone);

  await pressButton('Use my position');

  await waitFor(() => expect(showMessage.mock.lastCall[0].message).toContain(expectedText));
  expect(onChange).not.toHaveBeenCalled();
});

test('offers the system settings when the permission is blocked', async () => {
  await renderPicker({ whenInUsePermission: 'blocked' });

  await pressButton('Use my position');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('moves the pin to a locality found by name', async () => {
  const { onChange } = await renderPicker();
  const [{ lat, lng }] = geocodeService.searchLocalities('Dakhla');

  await pressButton('Search');
  await fireEvent.changeText(await screen.findByLabelText('City or neighbourhood'), 'dakhla');
  await pressButton('Dakhla');

  expect(onChange).toHaveBeenCalledWith({ lat, lng });
});
