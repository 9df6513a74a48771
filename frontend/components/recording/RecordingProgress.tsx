import {MAX_RECORDING_MS} from '@moonwake/contracts/limits';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import ProgressBar from '@/components/common/ProgressBar';
import Text from '@/components/common/Text';
import {COUNTDOWN_MS} from '@/constants/recording';
import {useRecordedSeconds} from '@/hooks/editor/useRecordedSeconds';
import {formatDuration} from '@/utils/duration';
import {formatCount} from '@/utils/formatCount';

export default function RecordingProgress(): ReactElement {
  const recordedMs = useRecordedSeconds() * 1000;
  const remainingMs = MAX_RECORDING_MS - recordedMs;
  return (
    <View className="gap-2">
      <ProgressBar fraction={recordedMs / MAX_RECORDING_MS} />
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" color="onSurfaceVariant" className="shrink">
          Saved on this phone as you talk
        </Text>
        {remainingMs <= COUNTDOWN_MS ? (
          <Text variant="caption" weight="bold" color="warning">
            Stops in {formatCount(remainingMs / 1000, 'second')}
          </Text>
        ) : (
          <Text variant="caption" color="onSurfaceVariant">
            {formatDuration(remainingMs)} left
          </Text>
        )}
      </View>
    </View>
  );
}
