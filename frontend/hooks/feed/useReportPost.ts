import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {reportPost} from '@/services/moderationApi';

import {useAccount} from '../useAccount';
import {useSnackbar} from '../useSnackbar';
import {POST_QUERY_KEY, removeCachedPosts} from './postCache';

/** The mutation takes the reason. */
export function useReportPost(
  postId: string,
): UseMutationResult<void, Error, string> {
  const {client, queryClient} = useAccount();
  const {showSnackbar} = useSnackbar();
  return useMutation({
    mutationFn: reason => reportPost(client, postId, reason),
    async onSuccess() {
      showSnackbar('Thanks. A moderator will take a look.');
      await removeCachedPosts(queryClient, ({id}) => id === postId);
    },
    // The post may have been withdrawn.
    onError: () =>
      void queryClient.invalidateQueries({
        queryKey: [...POST_QUERY_KEY, postId],
      }),
  });
}
