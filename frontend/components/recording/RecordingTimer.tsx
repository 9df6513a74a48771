import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import Text from '@/components/common/Text';
import {useRecordedSeconds} from '@/hooks/editor/useRecordedSeconds';
import {useAccount} from '@/hooks/useAccount';
import {selectHasNoSignal} from '@/store/meterStore';
import {formatDuration} from '@/utils/duration';

export default function RecordingTimer(): ReactElement {
  const recordedSeconds = useRecordedSeconds();
  const hasNoSignal = useStore(useAccount().meterStore, selectHasNoSignal);
  return (
    <View className="items-center gap-1">
      <View className="flex-row items-center gap-1.5 rounded-full bg-surfaceVariant px-3.5 py-2">
        <View className="h-1.5 w-1.5 rounded-full bg-error" />
        <Text variant="small" weight="semibold" color="error">
          Recording
        </Text>
      </View>
      <Text
        role="timer"
        variant="display"
        style={{fontVariant: ['tabular-nums'], letterSpacing: -1}}
        className="mt-2 px-2"
      >
        {formatDuration(recordedSeconds * 1000)}
      </Text>
      <Text
        aria-live="polite"
        variant="small"
        weight="semibold"
        color="warning"
        className="min-h-5"
      >
        {hasNoSignal ? 'We can’t hear you' : ''}
      </Text>
    </View>
  );
}
