import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Switch} from 'react-native-paper';

import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';

type Props = {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control, so that its target is large enough. */
export default function NotificationSwitch({
  label,
  description,
  isOn,
  onChange,
}: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      className="flex-row items-center gap-3 border-b border-outlineVariant py-3"
      onPress={() => onChange(!isOn)}
    >
      <View className="flex-1">
        <Text variant="dream">{label}</Text>
        <Text variant="small" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch value={isOn} />
      </View>
    </Touchable>
  );
}
