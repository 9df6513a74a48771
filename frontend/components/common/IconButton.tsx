import type {ReactElement} from 'react';

import type {ColorName} from '@/constants/colors';

import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
};

export default function IconButton({
  icon,
  label,
  size,
  color,
  isDisabled,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className="h-11 w-11 items-center justify-center"
      onPress={onPress}
    >
      <Icon
        name={icon}
        size={size}
        color={isDisabled ? 'outlineVariant' : color}
      />
    </Touchable>
  );
}
