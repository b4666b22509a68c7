import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { photoPicker } from './photoPicker';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PICKED_RESPONSE = { assets: [{ uri: 'file:///cache/1.jpg', type: 'image/jpg' }] };

test("returns a file that React Native's FormData uploads from disk", async () => {
  const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  launchImageLibrary.mockResolvedValue(PICKED_RESPONSE);
  const formData = new NativeFormData();

  formData.append('photo', (await photoPicker.pickPhoto('gallery')).file);

  expect(formData.getParts()).toMatchObject([
    { uri: 'file:///cache/1.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});

test('returns a file that the API client recognises as a Blob', async () => {
  launchCamera.mockResolvedValueOnce(PICKED_RESPONSE);

  expect((await photoPicker.pickPhoto('camera')).file instanceof Blob).toBe(true);
});

test('reports a cancellation', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhoto('gallery')).toEqual({ type: 'cancelled' });
});

test('reports refused camera access on iOS', async () => {
  request.mockResolvedValueOnce('blocked');

  expect(await photoPicker.pickPhoto('camera')).toEqual({ type: 'permissionDenied' });
});

test('rejects when there is no camera', async () => {
  launchCamera.mockResolvedValueOnce({ errorCode: 'camera_unavailable' });

  await expect(photoPicker.pickPhoto('camera')).rejects.toThrow('camera_unavailable');
});
