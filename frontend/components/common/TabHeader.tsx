import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import Text from './Text';

type Props = {title: string; children?: ReactNode};

/** The top row of a tab's screen. `children` are its trailing controls. */
export default function TabHeader({title, children}: Props): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center pl-5 pr-2.5">
      <Text role="heading" variant="title" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
