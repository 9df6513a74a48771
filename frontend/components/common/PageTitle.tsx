import type {ReactElement} from 'react';
import {View} from 'react-native';

import Text from './Text';

type Props = {title: string; description?: string};

export default function PageTitle({title, description}: Props): ReactElement {
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {description !== undefined && (
        <Text color="onSurfaceVariant">{description}</Text>
      )}
    </View>
  );
}
