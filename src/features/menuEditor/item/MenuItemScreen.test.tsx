import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PhotoPickResult } from '../../../services/PhotoPicker';
import {
  createId,
  createMenu,
  createMenuEditorOptions,
  createMenuItem,
  renderScreen,
  replyWithError,
  replyWithFailure,
} from '../../../../dev/testing';
import { pressButton } from '../../../../dev/testing/pressButton';
import { MenuItemScreen } from './MenuItemScreen';

const ITEM_ROUTE = 'PATCH /restaurants/:id/menu/items/:itemId';
const PHOTO_ROUTE = 'POST /restaurants/:id/photos';
const UPLOADED_PHOTO = { id: createId(), thumbnailUrl: '/photos/a', photoUrl: '/photos/b' };
const PICKED_PHOTO = { type: 'picked', previewUri: 'file:///a.jpg', file: new Blob() } as const;

async function renderItem(photoPickResult: PhotoPickResult = PICKED_PHOTO) {
  const item = createMenuItem({
    photoUrl: '/photos/saved',
    options: [{ name: 'Frites', priceMad: 8 }],
  });
  const rendered = await renderScreen(MenuItemScreen, {
    ...createMenuEditorOptions(createMenu([item]), {
      [ITEM_ROUTE]: item,
      [PHOTO_ROUTE]: UPLOADED_PHOTO,
    }),
    params: { itemId: item.id },
    phone: { photoPickResult },
  });
  await screen.findByLabelText('Price');

  async function saveAndGetBody() {
    await pressButton('Save');
    await waitFor(() => expect(rendered.getCurrentRouteName()).toBe('Previous'));
    return rendered.api.getRequests(ITEM_ROUTE)[0]?.body;
  }
  return { ...rendered, saveAndGetBody };
}

async function takePhoto() {
  await pressButton('Change');
  await pressButton('Take a photo');
}

test.each(['12,50', '١٢٫٥٠'])(
  'saves the typed price %s as 12.50, and no other field',
  async text => {
    const { saveAndGetBody } = await renderItem();

    await fireEvent.changeText(screen.getByLabelText('Price'), text);

    expect(await saveAndGetBody()).toEqual({ priceMad: 12.5 });
  },
);

test.each([
  ['12,505', 'Use at most two decimals.'],
  ['10000,01', /At most 10,000/],
])('refuses the typed price %s with the reason', async (text, expected) => {
  const { api } = await renderItem();

  await fireEvent.changeText(screen.getByLabelText('Price'), text);
  await pressButton('Save');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(api.getRequests(ITEM_ROUTE)).toEqual([]);
});

test('adds an option without a price as a free one', async () => {
  const { saveAndGetBody } = await renderItem();

  await pressButton('Add an extra');
  await fireEvent.changeText(await screen.findByLabelText('Name of the extra'), 'Harissa');
  await pressButton('Add');

  expect(await saveAndGetBody()).toEqual({
    options: [
      { name: 'Frites', priceMad: 8 },
      { name: 'Harissa', priceMad: 0 },
    ],
  });
});

test('refuses a second option with the same name', async () => {
  await renderItem();

  await pressButton('Add an extra');
  await fireEvent.changeText(await screen.findByLabelText('Name of the extra'), ' frites');
  await pressButton('Add');

  expect(await screen.findByText('This extra already exists.')).toBeOnTheScreen();
});

test('retries a failed upload, then saves its photo', async () => {
  const { api, saveAndGetBody } = await renderItem();
  api.stub({ [PHOTO_ROUTE]: replyWithFailure('timeout') });
  await takePhoto();
  await screen.findByText(/The photo was not uploaded/);

  api.stub({ [PHOTO_ROUTE]: UPLOADED_PHOTO });
  await pressButton('Retry');
  await waitFor(() => expect(api.getRequests(PHOTO_ROUTE)).toHaveLength(2));

  expect(await saveAndGetBody()).toEqual({ photoId: UPLOADED_PHOTO.id });
});

test('disables saving during an upload', async () => {
  const { api } = await renderItem();
  api.stub({ [PHOTO_ROUTE]: () => new Promise(() => {}) });

  await takePhoto();

  expect(await screen.findByRole('button', { name: 'Uploading the photo…' })).toBeDisabled();
});

test('keeps the saved photo when the server refuses the new one', async () => {
  const { api, saveAndGetBody } = await renderItem();
  api.stub({ [PHOTO_ROUTE]: replyWithError('photo_too_large', 422) });

  await takePhoto();

  expect(await screen.findByText(/This photo is too large/)).toBeOnTheScreen();
  expect(await saveAndGetBody()).toEqual({});
});

test('opens the system settings when camera access is refused', async () => {
  const { services } = await renderItem({ type: 'permissionDenied' });

  await takePhoto();
  await pressButton('Allow');

  expect(services.phone.getState().openedUrls).toEqual(['app-settings:']);
});

test('removes the photo', async () => {
  const { saveAndGetBody } = await renderItem();

  await pressButton('Change');
  await pressButton('Remove the photo');

  expect(await saveAndGetBody()).toEqual({ photoId: null });
});

test('asks before leaving with unsaved changes', async () => {
  await renderItem();

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Tajine de poulet');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
