import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ApiError } from '../../../api/ApiError';
import { callApi } from '../../../api/callApi';
import { uploadPhoto } from '../../../api/generated';
import { usePhotoUrl } from '../../../api/usePhotoUrl';
import type { PhotoSource } from '../../../services/PhotoPicker';
import { useServices } from '../../../services/ServicesContext';

const UPLOAD_TIMEOUT_MS = 120_000;

type PickedPhoto = { previewUri: string; file: Blob };
type PickFailure = 'permissionDenied' | 'pickerFailed';

export type ItemPhoto = {
  uri: string | null;
  /** As `MenuItemUpdate` takes it: undefined keeps the saved photo and null removes it. */
  photoId: string | null | undefined;
  /** From 0 to 1 during an upload, otherwise null. */
  uploadProgress: number | null;
  uploadError: ApiError | null;
  pickFailure: PickFailure | null;
  pickPhoto: (source: PhotoSource) => Promise<void>;
  retryUpload: () => void;
  cancelUpload: () => void;
  removePhoto: () => void;
};

/** Uploads a photo as soon as it is picked. The item gets it only when its form is saved. */
export function useItemPhoto(restaurantId: string, savedPhotoPath: string | null): ItemPhoto {
  const { photoPicker } = useServices();
  const savedUri = usePhotoUrl(savedPhotoPath);
  const [change, setChange] = useState<{ photoId: string | null; uri: string | null }>();
  const [progress, setProgress] = useState(0);
  const [pickFailure, setPickFailure] = useState<PickFailure | null>(null);
  const abortController = useRef<AbortController>(null);
  const upload = useMutation({
    mutationFn: ({ file }: PickedPhoto) =>
      callApi(
        uploadPhoto({
          path: { restaurantId },
          body: { file },
          signal: abortController.current?.signal,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: event => setProgress(event.progress ?? 0),
        }),
      ),
  });

  useEffect(() => () => abortController.current?.abort(), []);

  function startUpload(photo: PickedPhoto) {
    abortController.current = new AbortController();
    setProgress(0);
    upload.mutate(photo, {
      onSuccess: ({ id }) => setChange({ photoId: id, uri: photo.previewUri }),
    });
  }

  function cancelUpload() {
    abortController.current?.abort();
    upload.reset();
  }

  async function pickPhoto(source: PhotoSource) {
    setPickFailure(null);
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.type === 'picked') {
        startUpload(result);
      } else if (result.type === 'permissionDenied') {
        setPickFailure('permissionDenied');
      }
    } catch (error) {
      console.warn(`pickPhoto failed for source ${source}`, error);
      setPickFailure('pickerFailed');
    }
  }

  function removePhoto() {
    cancelUpload();
    setPickFailure(null);
    setChange(savedUri === null ? undefined : { photoId: null, uri: null });
  }

  const settledUri = change ? change.uri : savedUri;
  return {
    uri: upload.isPending ? upload.variables.previewUri : settledUri,
    photoId: change?.photoId,
    uploadProgress: upload.isPending ? progress : null,
    uploadError: upload.error,
    pickFailure,
    pickPhoto,
    retryUpload: () => upload.variables && startUpload(upload.variables),
    cancelUpload,
    removePhoto,
  };
}
