import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import ProgressBar from '@/components/common/ProgressBar';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import {usePlayback} from '@/hooks/dream/usePlayback';
import type {Recording} from '@/sync/record/types';
import {formatDuration} from '@/utils/duration';

type Props = {recording: Recording; name: string; onDelete?: () => void};

export default function RecordingPlayer({
  recording,
  name,
  onDelete,
}: Props): ReactElement {
  const {isPlaying, errorMessage, positionMs, togglePlayback} =
    usePlayback(recording);
  return (
    <View className="flex-row items-center gap-1.5">
      <Touchable
        aria-label={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
        className="h-11 w-11 justify-center"
        onPress={togglePlayback}
      >
        <View className="h-9 w-9 items-center justify-center rounded-full bg-surfaceVariant">
          <Icon name={isPlaying ? 'pause' : 'play'} size={16} color="primary" />
        </View>
      </Touchable>
      <View className="mr-1 flex-1">
        {errorMessage ? (
          <Text role="alert" variant="small" color="error">
            {errorMessage}
          </Text>
        ) : (
          <ProgressBar
            fraction={positionMs / Math.max(1, recording.durationMs)}
          />
        )}
      </View>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        style={{fontVariant: ['tabular-nums']}}
      >
        {formatDuration(positionMs || recording.durationMs)}
      </Text>
      {onDelete && (
        <View className="-mr-3">
          <IconButton
            icon="trash-outline"
            label={`Delete ${name}`}
            size={18}
            color="onSurfaceVariant"
            onPress={onDelete}
          />
        </View>
      )}
    </View>
  );
}
