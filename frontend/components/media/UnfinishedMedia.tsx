import type {MediaItem} from '@moonwake/contracts/media';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import TextLink from '@/components/common/TextLink';
import JobProgress from '@/components/generation/JobProgress';
import {PREVIEW_ASPECT_RATIO, SCREEN_MARGIN} from '@/constants/layout';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {explainJobError} from '@/utils/generationMessages';
import {isVideoItem} from '@/utils/mediaItems';

const IMAGE_MESSAGES = [
  'Sketching the scene…',
  'Mixing the colours…',
  'Adding the last details…',
];
const VIDEO_MESSAGES = [
  'Setting the scene…',
  'Rolling the camera…',
  'Filming. This takes a few minutes…',
];

type Props = {item: MediaItem; onRetry: () => void; onRemove: () => void};

/** A queued, running or failed item. It has the preview's size and grows with large text. */
export default function UnfinishedMedia({
  item,
  onRetry,
  onRemove,
}: Props): ReactElement {
  const width = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const {title, message} = explainJobError(item.error, 'media');
  useAnnouncement(item.status === 'failed' ? title : null);
  return (
    <View
      className="rounded-card bg-surfaceVariant"
      style={{minHeight: width / PREVIEW_ASPECT_RATIO}}
    >
      {item.status === 'failed' ? (
        <View
          role="alert"
          className="grow items-center justify-center gap-1 px-4 pt-4"
        >
          <Icon name="alert-circle-outline" size={28} color="error" />
          <Text weight="semibold" className="text-center">
            {title}
          </Text>
          <Text
            variant="small"
            color="onSurfaceVariant"
            className="text-center"
          >
            {message}
          </Text>
          <View className="flex-row gap-6">
            <TextLink label="Try again" onPress={onRetry} />
            <TextLink
              label="Remove"
              color="onSurfaceVariant"
              onPress={onRemove}
            />
          </View>
        </View>
      ) : (
        <JobProgress
          status={item.status}
          messages={isVideoItem(item) ? VIDEO_MESSAGES : IMAGE_MESSAGES}
        />
      )}
    </View>
  );
}
