import type {Post} from '@moonwake/contracts/posts';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {blockUser} from '@/services/blockApi';
import {getErrorMessage} from '@/utils/errorMessages';
import {formatDisplayName} from '@/utils/formatPost';

import {removeCachedPosts} from '../feed/postCache';
import {useAccount} from '../useAccount';
import {useSnackbar} from '../useSnackbar';
import {RELATIONSHIPS_QUERY_KEY} from './useRelationships';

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
