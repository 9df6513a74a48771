import type {ReactElement} from 'react';

import type {ColorName} from '@/constants/colors';

import Text from './Text';
import Touchable from './Touchable';

type Props = {label: string; color?: ColorName; onPress: () => void};

export default function TextLink({
  label,
  color = 'primary',
  onPress,
}: Props): ReactElement {
  return (
    <Touchable className="min-h-11 min-w-11 justify-center" onPress={onPress}>
      <Text variant="small" weight="bold" color={color} className="underline">
        {label}
      </Text>
    </Touchable>
  );
}
