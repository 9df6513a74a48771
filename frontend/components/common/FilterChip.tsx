import type {ReactElement} from 'react';
import {View} from 'react-native';

import Text from './Text';
import Touchable from './Touchable';

type Props = {label: string; isSelected: boolean; onPress: () => void};

/** One of a row of mutually exclusive filters. */
export default function FilterChip({
  label,
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className="min-h-11 justify-center"
      onPress={onPress}
    >
      <View
        className={`rounded-full px-3.5 py-2 ${isSelected ? 'bg-primary' : 'bg-surface'}`}
      >
        <Text
          variant="small"
          weight="semibold"
          color={isSelected ? 'onPrimary' : 'onSurface'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
