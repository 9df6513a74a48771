import type {MediaItem} from '@moonwake/contracts/media';
import {useIsFocused} from 'expo-router';
import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import Touchable from '@/components/common/Touchable';
import MediaThumbnail from '@/components/media/MediaThumbnail';
import MediaViewer from '@/components/media/MediaViewer';
import {describeMediaItem} from '@/utils/mediaItems';

import PostMedia from './PostMedia';

const THUMBNAIL_SIZE = 56;

type Props = {media: MediaItem[]};

export default function PostGallery({media}: Props): ReactElement | null {
  const isFocused = useIsFocused();
  const [viewedId, setViewedId] = useState<string | null>(null);
  const [firstItem, ...otherItems] = media;
  if (!firstItem) {
    return null;
  }

  function renderViewerButton(
    item: MediaItem,
    content: ReactElement,
  ): ReactElement {
    return (
      <Touchable
        key={item.id}
        aria-label={`${describeMediaItem(item)}, open full screen`}
        onPress={() => setViewedId(item.id)}
      >
        <View className="pointer-events-none overflow-hidden rounded-card">
          {content}
        </View>
      </Touchable>
    );
  }

  return (
    <View className="gap-2">
      {renderViewerButton(
        firstItem,
        <PostMedia
          item={firstItem}
          isPlaying={isFocused && viewedId === null}
        />,
      )}
      {otherItems.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{gap: 8}}
        >
          {otherItems.map(item =>
            renderViewerButton(
              item,
              <MediaThumbnail item={item} size={THUMBNAIL_SIZE} />,
            ),
          )}
        </ScrollView>
      )}
      {viewedId !== null && (
        <MediaViewer
          media={media}
          initialId={viewedId}
          onDismiss={() => setViewedId(null)}
        />
      )}
    </View>
  );
}
