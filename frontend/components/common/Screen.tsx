import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

type Props = {children: ReactNode};

/** Applies the top inset. The tab bar, footer or list applies the bottom one. */
export default function Screen({children}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{paddingTop: Math.max(insets.top, 12)}}
    >
      {children}
    </View>
  );
}
