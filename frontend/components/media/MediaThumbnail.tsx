import {isActiveJob} from '@moonwake/contracts/generationJobs';
import type {MediaItem} from '@moonwake/contracts/media';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import StoredImage from '@/components/common/StoredImage';
import {isReadyItem, isVideoItem} from '@/utils/mediaItems';

type Props = {item: MediaItem; size: number};

export default function MediaThumbnail({item, size}: Props): ReactElement {
  return (
    <View
      testID={`thumbnail-${item.status}`}
      className="items-center justify-center overflow-hidden rounded-[10px] bg-surfaceVariant"
      style={{width: size, height: size}}
    >
      {isActiveJob(item) && (
        <Icon name="hourglass-outline" size={20} color="primary" />
      )}
      {item.status === 'failed' && (
        <Icon name="alert-circle-outline" size={22} color="error" />
      )}
      {isReadyItem(item) && (
        <StoredImage storageKey={item.storageKey} size="thumbnail" />
      )}
      {isReadyItem(item) && isVideoItem(item) && (
        <View className="h-6 w-6 items-center justify-center rounded-full bg-surface pl-0.5">
          <Icon name="play" size={12} />
        </View>
      )}
    </View>
  );
}
