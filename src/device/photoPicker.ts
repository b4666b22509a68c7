import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { PhotoPicker } from '../services/PhotoPicker';

const MAX_PHOTO_SIDE_PX = 1600;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  quality: 0.8,
  // Converts HEIC to JPEG. A PNG stays a PNG.
  assetRepresentationMode: 'compatible',
};

/** The picker shows a black preview on iOS without access. Android's camera app needs none. */
async function requestCameraAccess(): Promise<boolean> {
  return Platform.OS !== 'ios' || (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}

/**
 * React Native's `FormData` uploads `{ uri, name, type }` from disk, but the generated API client
 * turns every value that is not a `Blob` into JSON. This value satisfies both.
 */
function createFilePart(uri: string, mimeType: string | undefined): Blob {
  const part =
    mimeType === 'image/png'
      ? { uri, name: 'photo.png', type: 'image/png' }
      : { uri, name: 'photo.jpg', type: 'image/jpeg' };
  return Object.setPrototypeOf(part, Blob.prototype);
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && !(await requestCameraAccess())) {
      return { type: 'permissionDenied' };
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { assets, didCancel, errorCode, errorMessage } = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return { type: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { type: 'permissionDenied' };
    }
    const photo = assets?.[0];
    if (photo?.uri === undefined) {
      throw new Error(`The ${source} returned no photo: ${errorMessage ?? errorCode}`);
    }
    return { type: 'picked', previewUri: photo.uri, file: createFilePart(photo.uri, photo.type) };
  },
};
