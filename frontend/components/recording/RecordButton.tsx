import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';

type Props = {onPress: () => void};

export default function RecordButton({onPress}: Props): ReactElement {
  return (
    <View className="items-center gap-2.5 pb-3 pt-1.5">
      <Touchable
        aria-label="Start recording"
        className="rounded-full bg-surfaceVariant p-3"
        onPress={onPress}
      >
        <View className="h-[104px] w-[104px] items-center justify-center rounded-full bg-primary">
          <Icon name="mic" size={44} color="onPrimary" />
        </View>
      </Touchable>
      <Text variant="small" color="onSurfaceVariant">
        Tap to record · up to 5 minutes
      </Text>
    </View>
  );
}
