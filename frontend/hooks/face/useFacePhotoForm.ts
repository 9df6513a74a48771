import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import type {PhotoSource, PickedPhoto} from '@/adapters/photoPicker/types';
import {deleteFacePhoto, setFacePhoto} from '@/services/facePhotoApi';
import {uploadFile} from '@/services/uploadApi';
import {ignoreError} from '@/utils/ignoreError';

import {useAccount} from '../useAccount';
import {useRuntime} from '../useRuntime';
import {useSnackbar} from '../useSnackbar';

type UnsavedPhoto = PickedPhoto & {uploadId: string};

export type FacePhotoForm = {
  /** A photo that stays on the device until the user consents and saves. */
  unsavedPhoto: UnsavedPhoto | null;
  hasConsent: boolean;
  isCameraDenied: boolean;
  isBusy: boolean;
  error: Error | null;
  setHasConsent: (hasConsent: boolean) => void;
  pickPhoto: (source: PhotoSource) => void;
  discardPhoto: () => void;
  savePhoto: () => void;
  deletePhoto: () => void;
};

export function useFacePhotoForm(onSaved: () => void): FacePhotoForm {
  const {client, setUser} = useAccount();
  const {photoPicker, createId, clearFileCaches} = useRuntime().adapters;
  const {showSnackbar} = useSnackbar();
  const [unsavedPhoto, setUnsavedPhoto] = useState<UnsavedPhoto | null>(null);
  const [hasConsent, setHasConsent] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const errorHandlers = {
    onMutate: () => setError(null),
    onError: (cause: Error) => setError(cause),
  };

  useEffect(() => unsavedPhoto?.deleteCopy, [unsavedPhoto]);

  const picking = useMutation({
    ...errorHandlers,
    mutationFn: (source: PhotoSource) => photoPicker.pickPhoto(source),
    onSuccess(result) {
      if (typeof result === 'object') {
        setUnsavedPhoto({...result, uploadId: createId()});
        setHasConsent(false);
      }
    },
  });

  const saving = useMutation({
    ...errorHandlers,
    async mutationFn({uploadId, uploadPart}: UnsavedPhoto) {
      const storageKey = await uploadFile(
        client,
        {id: uploadId, purpose: 'face'},
        uploadPart,
      );
      setUser(await setFacePhoto(client, {storageKey, hasConsent: true}));
      // The image cache can hold the previous photo.
      await clearFileCaches().catch(ignoreError);
      showSnackbar('Face photo saved');
    },
  });

  const deletion = useMutation({
    ...errorHandlers,
    async mutationFn() {
      setUser(await deleteFacePhoto(client));
      await clearFileCaches().catch(ignoreError);
      showSnackbar('Face photo deleted');
    },
  });

  return {
    unsavedPhoto,
    hasConsent,
    error,
    isCameraDenied: picking.data === 'permission_denied',
    isBusy: picking.isPending || saving.isPending || deletion.isPending,
    setHasConsent,
    pickPhoto: picking.mutate,
    discardPhoto: () => setUnsavedPhoto(null),
    deletePhoto: () => deletion.mutate(),
    savePhoto() {
      if (unsavedPhoto && hasConsent) {
        saving.mutate(unsavedPhoto, {onSuccess: onSaved});
      }
    },
  };
}
