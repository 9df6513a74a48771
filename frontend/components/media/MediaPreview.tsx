import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import StoredImage from '@/components/common/StoredImage';
import Touchable from '@/components/common/Touchable';
import {PREVIEW_ASPECT_RATIO} from '@/constants/layout';
import {
  describeMediaItem,
  isVideoItem,
  type ReadyMediaItem,
} from '@/utils/mediaItems';

type Props = {item: ReadyMediaItem; onPress: () => void};

export default function MediaPreview({item, onPress}: Props): ReactElement {
  return (
    <Touchable
      aria-label={`${describeMediaItem(item)}, open full screen`}
      style={{aspectRatio: PREVIEW_ASPECT_RATIO}}
      className="items-center justify-center overflow-hidden rounded-card bg-surfaceVariant"
      onPress={onPress}
    >
      {/* Each layer covers the previous one once it has loaded. */}
      <Icon name="image-outline" size={32} color="onSurfaceVariant" />
      <StoredImage storageKey={item.storageKey} size="thumbnail" />
      {isVideoItem(item) ? (
        <View className="absolute h-14 w-14 items-center justify-center rounded-full bg-surface pl-1">
          <Icon name="play" size={26} />
        </View>
      ) : (
        <StoredImage storageKey={item.storageKey} />
      )}
    </Touchable>
  );
}
