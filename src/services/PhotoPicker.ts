export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  | { type: 'picked'; previewUri: string; file: Blob }
  | { type: 'cancelled' }
  | { type: 'permissionDenied' };

export interface PhotoPicker {
  /** `file` is a value that the platform's `FormData` accepts as a file part. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
