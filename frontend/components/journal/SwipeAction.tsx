import type {ReactElement} from 'react';

import Icon, {type IconName} from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';

type Props = {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
};

export default function SwipeAction({
  label,
  icon,
  isDestructive,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      className={`ml-2 w-[72px] items-center justify-center gap-1 rounded-card ${isDestructive ? 'bg-error' : 'bg-primary'}`}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color="onPrimary" />
      <Text
        variant="caption"
        weight="semibold"
        color="onPrimary"
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Touchable>
  );
}
