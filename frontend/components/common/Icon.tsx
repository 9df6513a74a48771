import Ionicons from '@expo/vector-icons/Ionicons';
import type {ComponentProps, ReactElement} from 'react';

import type {ColorName} from '@/constants/colors';
import {useTheme} from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = {name: IconName; size?: number; color?: ColorName};

export default function Icon({
  name,
  size = 24,
  color = 'onSurface',
}: Props): ReactElement {
  const {colors} = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
