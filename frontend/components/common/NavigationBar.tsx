import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {navigateBack} from '@/utils/navigation';

import IconButton from './IconButton';

type Props = {
  leadingAction?: 'back' | 'close';
  children?: ReactNode;
  onLeave?: () => void;
};

/** The top row of a pushed screen. `children` are its trailing controls. */
export default function NavigationBar({
  leadingAction = 'back',
  children,
  onLeave = navigateBack,
}: Props): ReactElement {
  return (
    <View className="flex-row items-center justify-between px-2.5 py-1">
      {leadingAction === 'back' ? (
        <IconButton icon="chevron-back" label="Back" onPress={onLeave} />
      ) : (
        <IconButton icon="close" label="Close" onPress={onLeave} />
      )}
      <View className="shrink flex-row items-center gap-1">{children}</View>
    </View>
  );
}
