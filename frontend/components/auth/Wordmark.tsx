import type {ReactElement} from 'react';
import {View} from 'react-native';

import Text from '@/components/common/Text';

export default function Wordmark(): ReactElement {
  return (
    <View
      accessible
      role="heading"
      aria-label="Moonwake. Say it before it fades."
    >
      <Text variant="display">Moon</Text>
      {/* A line height below the font size would clip the glyphs on a phone. */}
      <Text variant="display" className="-mt-2.5">
        wake
        <Text variant="display" color="primary">
          .
        </Text>
      </Text>
      <Text
        variant="heading"
        weight="regular"
        color="onSurfaceVariant"
        className="mt-2"
      >
        Say it before it fades.
      </Text>
    </View>
  );
}
