import type {FeedScope} from '@moonwake/contracts/posts';
import type {ViewToken} from '@shopify/flash-list';
import {useIsFocused} from 'expo-router';
import {useCallback, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import RemoteList from '@/components/common/RemoteList';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import StatusLine from '@/components/common/StatusLine';
import {useFeed} from '@/hooks/feed/useFeed';
import type {FeedItem} from '@/utils/feedItems';

import AdCard from './AdCard';
import EmptyFeed from './EmptyFeed';
import PostCard from './PostCard';

const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 50};

type Props = {scope: FeedScope};

export default function FeedList({scope}: Props): ReactElement {
  const feed = useFeed(scope);
  const isFocused = useIsFocused();
  // Indexes, because FlashList reports nothing when other items take the same positions.
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  const [isAtTop, setIsAtTop] = useState(true);
  const handleViewableItemsChanged = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<FeedItem>[]}) =>
      setVisibleIndexes(viewableItems.map(({index}) => index)),
    [],
  );

  return (
    <View className="flex-1 bg-surfaceVariant">
      <RemoteList
        testID="feed-list"
        items={feed.items}
        error={feed.loadError}
        emptyContent={<EmptyFeed scope={scope} />}
        keyExtractor={({key}) => key}
        getItemType={({type}) => type}
        // New posts appear at the top, but do not move a list that is being read.
        maintainVisibleContentPosition={{disabled: isAtTop}}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        onScroll={({nativeEvent}) =>
          setIsAtTop(nativeEvent.contentOffset.y < 1)
        }
        onEndReachedThreshold={2}
        onEndReached={feed.loadNextPage}
        onRefresh={feed.refreshFeed}
        renderItem={({item, index}) =>
          item.type === 'ad' ? (
            <AdCard ad={item.ad} />
          ) : (
            <PostCard
              post={item.post}
              isPlaying={isFocused && visibleIndexes.includes(index)}
            />
          )
        }
        ListFooterComponent={
          feed.nextPageError ? (
            <RequestErrorNotice
              error={feed.nextPageError}
              onRetry={feed.loadNextPage}
            />
          ) : (
            <View className="items-center py-4">
              {feed.hasNextPage ? (
                <StatusLine message="Loading more dreams…" />
              ) : (
                <StatusLine
                  icon="moon-outline"
                  message="You’re all caught up"
                />
              )}
            </View>
          )
        }
      />
    </View>
  );
}
