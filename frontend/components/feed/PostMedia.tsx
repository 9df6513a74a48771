import type {MediaItem} from '@moonwake/contracts/media';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import StoredImage from '@/components/common/StoredImage';
import StoredVideo from '@/components/common/StoredVideo';
import Chip from '@/components/common/Chip';

type Props = {
  item: MediaItem;
  size?: 'thumbnail';
  isPlaying: boolean;
};

export default function PostMedia({
  item: {kind, storageKey},
  size,
  isPlaying,
}: Props): ReactElement | null {
  if (storageKey === null) {
    return null;
  }
  return (
    <View className="aspect-[3/2] w-full bg-outlineVariant">
      {kind === 'video' ? (
        <StoredVideo
          storageKey={storageKey}
          mode="preview"
          isPlaying={isPlaying}
        />
      ) : (
        <StoredImage
          storageKey={storageKey}
          size={size}
          label="Illustration of the dream"
        />
      )}
      {kind === 'video' && !isPlaying && (
        <View className="absolute bottom-2.5 left-2.5">
          <Chip label="Video" icon="play" />
        </View>
      )}
    </View>
  );
}
