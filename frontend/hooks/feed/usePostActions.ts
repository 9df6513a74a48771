import type {Post} from '@moonwake/contracts/posts';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {blockUser} from '@/services/blockApi';
import {reportPost} from '@/services/moderationApi';
import {getErrorMessage} from '@/utils/errorMessages';
import {formatDisplayName} from '@/utils/formatPost';

import {RELATIONSHIPS_QUERY_KEY} from '../friends/useRelationships';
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

export function useBlockUser(
  user: Post['author'],
): UseMutationResult<void, Error, void> {
  const {client, queryClient} = useAccount();
  const {showSnackbar} = useSnackbar();
  return useMutation({
    mutationFn: () => blockUser(client, user.id),
    async onSuccess() {
      showSnackbar(`Blocked ${formatDisplayName(user)}`);
      await removeCachedPosts(queryClient, ({author}) => author.id === user.id);
      void queryClient.invalidateQueries({queryKey: RELATIONSHIPS_QUERY_KEY});
    },
    onError: error => showSnackbar(getErrorMessage(error)),
  });
}
