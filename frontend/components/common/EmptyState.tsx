import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import Icon, {type IconName} from './Icon';
import NightIllustration from './NightIllustration';
import Text from './Text';

const COMPACT_HEIGHT = 700;

/** Without an `icon`, the night illustration is shown. `children` are actions. */
type Props = {
  title: string;
  message: string;
  icon?: IconName;
  children?: ReactNode;
};

export default function EmptyState({
  title,
  message,
  icon,
  children,
}: Props): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      {icon ? (
        <View className="h-16 w-16 items-center justify-center rounded-full bg-surface">
          <Icon name={icon} size={28} color="primary" />
        </View>
      ) : (
        <NightIllustration size={isCompact ? 96 : 148} />
      )}
      <Text role="heading" variant="subtitle" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" className="mb-1 max-w-72 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
