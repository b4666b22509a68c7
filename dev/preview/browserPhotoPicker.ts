import type { PhotoPicker } from '../../src/services/PhotoPicker';
import type { FakePhone } from '../fakes/fakePhone';

/** Opens the browser's file chooser for both the camera and the gallery. */
export function createBrowserPhotoPicker(phone: FakePhone): PhotoPicker {
  return {
    pickPhoto: () =>
      new Promise(resolve => {
        const { photoPickResult } = phone.getState();
        if (photoPickResult.type === 'permissionDenied') {
          resolve(photoPickResult);
          return;
        }
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = 'image/*';
        input.onchange = input.oncancel = () => {
          const file = input.files?.[0];
          resolve(
            file
              ? { type: 'picked', file, previewUri: URL.createObjectURL(file) }
              : { type: 'cancelled' },
          );
        };
        input.click();
      }),
  };
}
