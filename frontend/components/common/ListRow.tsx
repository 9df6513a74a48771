import type {ReactElement} from 'react';

import type {ColorName} from '@/constants/colors';

import Icon, {type IconName} from './Icon';
import Text from './Text';
import Touchable from './Touchable';

type Props = {
  label: string;
  value?: string;
  icon?: IconName;
  color?: ColorName;
  isLast?: boolean;
  onPress: () => void;
};

export default function ListRow({
  label,
  value,
  icon,
  color,
  isLast,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      className={`min-h-[50px] flex-row items-center gap-3 border-outlineVariant py-3 ${isLast ? '' : 'border-b'}`}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <Text variant="dream" color={color} className="shrink grow">
        {label}
      </Text>
      {value !== undefined && (
        <Text
          variant="small"
          color="onSurfaceVariant"
          numberOfLines={1}
          className="max-w-[45%]"
        >
          {value}
        </Text>
      )}
    </Touchable>
  );
}
