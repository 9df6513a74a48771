import type {MediaRequest} from '@moonwake/contracts/media';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {router} from 'expo-router';

import {deleteMediaItem, requestMedia} from '@/services/mediaApi';
import {ignoreError} from '@/utils/ignoreError';
import {hasErrorCode} from '@/utils/requestError';

import {useAccount} from '../useAccount';
import {USAGE_QUERY_KEY} from '../useUsage';
import type {RefusalState} from './useRefusal';
import {useRequestId} from './useRequestId';

/** `failedMediaId` is the item that this request retries and replaces. */
export type MediaSubmission = MediaRequest & {failedMediaId?: string};

export function useMediaRequest(
  dreamId: string,
  {setRefusal, showRequestError}: RefusalState,
): UseMutationResult<void, Error, MediaSubmission> {
  const {client, journal, queryClient, refreshAccount} = useAccount();
  const sendWithId = useRequestId();
  return useMutation({
    async mutationFn({failedMediaId, ...request}) {
      setRefusal(null);
      await sendWithId(JSON.stringify(request), id =>
        requestMedia(client, dreamId, {...request, id}),
      );
      if (failedMediaId) {
        // If this fails, the item stays in the gallery with its Remove button.
        await deleteMediaItem(client, failedMediaId).catch(ignoreError);
      }
      await journal.pullRecords();
    },
    onError(error) {
      if (hasErrorCode(error, 'face_photo_required')) {
        void refreshAccount();
        router.navigate('/settings/face');
      } else {
        showRequestError(error, 'media');
      }
    },
    onSettled: () =>
      void queryClient.invalidateQueries({queryKey: USAGE_QUERY_KEY}),
  });
}
