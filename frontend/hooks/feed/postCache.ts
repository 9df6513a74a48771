import type {FeedPage, Post} from '@moonwake/contracts/posts';
import type {InfiniteData, QueryClient} from '@tanstack/react-query';

export const FEED_QUERY_KEY = ['feed'];
export const POST_QUERY_KEY = ['post'];

export type FeedData = InfiniteData<FeedPage>;

/** Applies `updatePosts` to every loaded page of both feeds. */
export async function updateCachedFeeds(
  queryClient: QueryClient,
  updatePosts: (posts: Post[]) => Post[],
): Promise<void> {
  // A load in progress would write back the pages that it started from.
  await queryClient.cancelQueries({
    queryKey: FEED_QUERY_KEY,
    predicate: query => query.state.data !== undefined,
  });
  queryClient.setQueriesData<FeedData>(
    {queryKey: FEED_QUERY_KEY},
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: updatePosts(page.items),
        })),
      },
  );
}

export function removeCachedPosts(
  queryClient: QueryClient,
  isRemoved: (post: Post) => boolean,
): Promise<void> {
  return updateCachedFeeds(queryClient, posts =>
    posts.filter(post => !isRemoved(post)),
  );
}

/** Discards both feeds after a change of who can see what. */
export function resetFeeds(queryClient: QueryClient): void {
  void queryClient.resetQueries({queryKey: FEED_QUERY_KEY});
}
