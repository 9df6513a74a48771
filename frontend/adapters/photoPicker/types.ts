import type {UploadPart} from '../recordingFiles/types';

export type PhotoSource = 'camera' | 'library';

export type PickedPhoto = {
  uri: string;
  uploadPart: UploadPart;
  /** Deletes the app's temporary copy. The library's original is never touched. */
  deleteCopy: () => void;
};

export type PhotoPicker = {
  pickPhoto: (
    source: PhotoSource,
  ) => Promise<PickedPhoto | 'cancelled' | 'permission_denied'>;
};
