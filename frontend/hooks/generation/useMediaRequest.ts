import type {MediaRequest} from '@moonwake/contracts/media';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {router, useNavigation} from 'expo-router';

import {deleteMediaItem, requestMedia} from '@/services/mediaApi';
import {explainRequestError} from '@/utils/generationMessages';
import {ignoreError} from '@/utils/ignoreError';
import {hasErrorCode} from '@/utils/requestError';

import {useAccount} from '../useAccount';
import {useSnackbar} from '../useSnackbar';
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
  const navigation = useNavigation();
  const {showSnackbar} = useSnackbar();
  return useMutation({
    async mutationFn({failedMediaId, ...request}) {
      setRefusal(null);
      // Once a pull has shown the item of a lost response, a request is a new one.
      const knownIds = journal.index
        .getRecord(dreamId)
        .snapshot?.media.map(({id}) => id);
      await sendWithId(JSON.stringify([request, knownIds]), id =>
        requestMedia(client, dreamId, {...request, id}),
      );
      if (failedMediaId) {
        // If this fails, the item stays in the gallery with its Remove button.
        await deleteMediaItem(client, failedMediaId).catch(ignoreError);
      }
      await journal.pullRecords();
    },
    onError(error) {
      // The request may have reached the server.
      void refreshAccount();
      if (!navigation.isFocused()) {
        showSnackbar(explainRequestError(error, 'media').title);
      } else if (hasErrorCode(error, 'face_photo_required')) {
        router.navigate('/settings/face');
      } else {
        showRequestError(error, 'media');
      }
    },
    onSettled: () =>
      void queryClient.invalidateQueries({queryKey: USAGE_QUERY_KEY}),
  });
}
