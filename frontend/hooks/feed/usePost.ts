import type {PostDetail} from '@moonwake/contracts/posts';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useIsFocused} from 'expo-router';

import {fetchPost} from '@/services/postApi';
import {hasErrorCode} from '@/utils/requestError';

import {useAccount} from '../useAccount';
import {POST_QUERY_KEY, removeCachedPosts} from './postCache';

/** The data is null if the user may not read the post. */
export function usePost(postId: string): UseQueryResult<PostDetail | null> {
  const {client, queryClient} = useAccount();
  return useQuery({
    queryKey: [...POST_QUERY_KEY, postId],
    // Not kept after the screen closes, because the author can withdraw it.
    gcTime: 0,
    enabled: useIsFocused(),
    queryFn: () =>
      fetchPost(client, postId).catch(async (error: unknown) => {
        if (!hasErrorCode(error, 'not_found', 'validation_failed')) {
          throw error;
        }
        await removeCachedPosts(queryClient, ({id}) => id === postId);
        return null;
      }),
  });
}
