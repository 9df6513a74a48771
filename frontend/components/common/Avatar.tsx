import type {ReactElement} from 'react';
import {View} from 'react-native';

import Text from './Text';

type Props = {name: string; size?: 'small' | 'large'};

export default function Avatar({name, size = 'small'}: Props): ReactElement {
  const [initial = ''] = Array.from(name);
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-surfaceVariant ${size === 'small' ? 'h-7 w-7' : 'h-10 w-10'}`}
    >
      <Text
        variant={size === 'small' ? 'caption' : 'heading'}
        weight="bold"
        color="primary"
        maxFontSizeMultiplier={1.2}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
