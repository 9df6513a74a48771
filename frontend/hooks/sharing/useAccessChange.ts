import {
  useMutation,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import type {ApiClient} from '@/services/apiClient';
import {getErrorMessage} from '@/utils/errorMessages';
import {hasErrorCode} from '@/utils/requestError';

import {resetFeeds} from '../feed/postCache';
import {useAccount} from '../useAccount';
import {useSnackbar} from '../useSnackbar';

export type SendRequest = (client: ApiClient) => Promise<unknown>;

/**
 * For a request that changes who can see which posts. `mutate` takes the
 * request, and reloads the feeds and the lists under `queryKey` after it.
 */
export function useAccessChange(
  queryKey: QueryKey,
): UseMutationResult<unknown, Error, SendRequest> {
  const {client, queryClient} = useAccount();
  const {showSnackbar} = useSnackbar();
  return useMutation({
    mutationFn: sendRequest => sendRequest(client),
    onSuccess: () => resetFeeds(queryClient),
    onError: error =>
      showSnackbar(
        hasErrorCode(error, 'not_found')
          ? 'That’s no longer available'
          : getErrorMessage(error),
      ),
    // Also after a failure, because the request may have reached the server.
    onSettled: () => queryClient.invalidateQueries({queryKey}),
  });
}
