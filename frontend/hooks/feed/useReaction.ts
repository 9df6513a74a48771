import type {Post, PostDetail, ReactionState} from '@moonwake/contracts/posts';
import {useMutation} from '@tanstack/react-query';

import {updateReaction} from '@/services/postApi';
import {getErrorMessage} from '@/utils/errorMessages';
import {playSelectionHaptic} from '@/utils/haptics';
import {hasErrorCode} from '@/utils/requestError';

import {useAccount} from '../useAccount';
import {useSnackbar} from '../useSnackbar';
import {
  POST_QUERY_KEY,
  removeCachedPosts,
  updateCachedFeeds,
} from './postCache';

type ReactionRequest = {postId: string; hasReacted: boolean};

// The cache holds only confirmed state. A pending request is displayed over it,
// so a failure rolls back without a write.
export function useReaction(
  post: Post,
): ReactionState & {toggleReaction: () => void} {
  const {client, queryClient} = useAccount();
  const {showSnackbar} = useSnackbar();
  const {isPending, variables, mutate} = useMutation({
    // Requests in one scope are sent in order, so the last press wins.
    scope: {id: 'reactions'},
    mutationFn: ({postId, hasReacted}: ReactionRequest) =>
      updateReaction(client, postId, hasReacted),
    async onSuccess(state, {postId}) {
      queryClient.setQueryData<PostDetail>(
        [...POST_QUERY_KEY, postId],
        detail => detail && {...detail, ...state},
      );
      await updateCachedFeeds(queryClient, posts =>
        posts.map(item => (item.id === postId ? {...item, ...state} : item)),
      );
    },
    async onError(error, {postId}) {
      if (hasErrorCode(error, 'not_found')) {
        showSnackbar('This dream is no longer shared');
        queryClient.setQueryData<PostDetail | null>(
          [...POST_QUERY_KEY, postId],
          detail => detail && null,
        );
        await removeCachedPosts(queryClient, ({id}) => id === postId);
      } else {
        showSnackbar(getErrorMessage(error));
      }
    },
  });

  // A list can recycle the card for another post while the request is pending.
  const hasReacted =
    isPending && variables.postId === post.id
      ? variables.hasReacted
      : post.hasReacted;
  return {
    hasReacted,
    reactionCount:
      post.reactionCount + Number(hasReacted) - Number(post.hasReacted),
    toggleReaction() {
      playSelectionHaptic();
      mutate({postId: post.id, hasReacted: !hasReacted});
    },
  };
}
