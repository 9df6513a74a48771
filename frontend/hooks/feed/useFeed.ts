import type {FeedScope} from '@moonwake/contracts/posts';
import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useIsFocused} from 'expo-router';
import {useMemo} from 'react';

import {fetchAds} from '@/services/adApi';
import {fetchFeedPage} from '@/services/postApi';
import {createFeedItems, type FeedItem} from '@/utils/feedItems';

import {useAccount, useUser} from '../useAccount';
import {FEED_QUERY_KEY, type FeedData} from './postCache';

/** A reload requests every loaded page, so a long feed reloads less often. */
const LONG_FEED_STALE_MS = 5 * 60_000;

type Feed = {
  /** Undefined until the first page has loaded. */
  items?: FeedItem[];
  loadError: Error | null;
  nextPageError: Error | null;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refreshFeed: () => Promise<unknown>;
};

export function useFeed(scope: FeedScope): Feed {
  const {client, queryClient} = useAccount();
  const hasAds = useUser().tier === 'free';
  const queryKey = [...FEED_QUERY_KEY, scope];
  const feed = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => fetchFeedPage(client, {scope, cursor: pageParam}),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    // A stale feed reloads when its screen regains focus.
    enabled: useIsFocused(),
    staleTime: ({state}) =>
      state.data?.pages.length === 1 ? 0 : LONG_FEED_STALE_MS,
  });
  const {data: ads} = useQuery({
    queryKey: ['ads'],
    queryFn: () => fetchAds(client),
    enabled: hasAds,
  });

  const items = useMemo(
    () =>
      feed.data &&
      createFeedItems(
        feed.data.pages.flatMap(page => page.items),
        hasAds ? ads : [],
      ),
    [feed.data, hasAds, ads],
  );

  return {
    items,
    loadError: feed.isFetchNextPageError ? null : feed.error,
    nextPageError:
      feed.isFetchNextPageError && !feed.isFetching ? feed.error : null,
    hasNextPage: feed.hasNextPage,
    loadNextPage() {
      if (feed.hasNextPage && !feed.isFetchingNextPage) {
        void feed.fetchNextPage();
      }
    },
    refreshFeed() {
      queryClient.setQueryData<FeedData>(
        queryKey,
        data =>
          data && {
            pages: data.pages.slice(0, 1),
            pageParams: data.pageParams.slice(0, 1),
          },
      );
      return feed.refetch();
    },
  };
}
