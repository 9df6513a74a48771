import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';

/** `children` is the picture. Two options fill a row. */
type Props = {
  label: string;
  description: string;
  isSelected: boolean;
  children: ReactNode;
  onPress: () => void;
};

export default function PictureOption({
  label,
  description,
  isSelected,
  children,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${description}`}
      aria-checked={isSelected}
      className="w-1/2 p-1"
      onPress={onPress}
    >
      <View
        className={`rounded-sheet border-2 p-1 ${isSelected ? 'border-primary' : 'border-surface'}`}
      >
        <View
          aria-hidden
          className="aspect-[4/3] overflow-hidden rounded-card bg-surfaceVariant"
        >
          {children}
          {isSelected && (
            <View className="absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full bg-onPrimary">
              <Icon name="checkmark" size={16} color="primary" />
            </View>
          )}
        </View>
      </View>
      <View className="px-1.5 pt-1">
        <Text weight="semibold">{label}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}
