import type {ReactElement} from 'react';
import {
  RefreshControl as NativeRefreshControl,
  type RefreshControlProps,
} from 'react-native';

import {useTheme} from '@/hooks/useTheme';

/** Forwards every prop: on Android, the scroll view passes itself as `children`. */
export default function RefreshControl(
  props: RefreshControlProps,
): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeRefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
