import {useState, type ReactElement} from 'react';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import StoredImage from '@/components/common/StoredImage';
import StoredVideo from '@/components/common/StoredVideo';
import {
  describeMediaItem,
  isVideoItem,
  type ReadyMediaItem,
} from '@/utils/mediaItems';

import PinchZoom from './PinchZoom';

type Props = {item: ReadyMediaItem; isVisible: boolean};

export default function ViewerPage({item, isVisible}: Props): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = (): void => setHasFailed(true);

  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Couldn’t load this"
        message="Check your connection and try again."
      >
        <Button label="Try again" onPress={() => setHasFailed(false)} />
      </EmptyState>
    );
  }
  return isVideoItem(item) ? (
    <StoredVideo
      storageKey={item.storageKey}
      mode="full"
      isPlaying={isVisible}
      onError={handleError}
    />
  ) : (
    <PinchZoom>
      <StoredImage
        storageKey={item.storageKey}
        label={describeMediaItem(item)}
        contentFit="contain"
        onError={handleError}
      />
    </PinchZoom>
  );
}
