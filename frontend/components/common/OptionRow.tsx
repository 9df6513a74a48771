import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

type Props = {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
};

export default function OptionRow({
  label,
  description,
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className="min-h-[50px] flex-row items-center gap-3 border-b border-outlineVariant py-3"
      onPress={onPress}
    >
      <View className="flex-1">
        <Text variant="dream" weight={isSelected ? 'semibold' : 'regular'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="small" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
    </Touchable>
  );
}
