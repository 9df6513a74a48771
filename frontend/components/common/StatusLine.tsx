import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import Icon, {type IconName} from './Icon';
import Text from './Text';

/** Without an `icon`, the line shows a spinner for work in progress. */
type Props = {message: string; icon?: IconName};

export default function StatusLine({message, icon}: Props): ReactElement {
  return (
    <View aria-live="polite" className="shrink flex-row items-center gap-2">
      {icon ? (
        <Icon name={icon} size={17} color="onSurfaceVariant" />
      ) : (
        <ActivityIndicator aria-hidden size={14} />
      )}
      <Text
        variant="small"
        weight={icon ? 'regular' : 'semibold'}
        color={icon ? 'onSurfaceVariant' : 'primary'}
        className="shrink"
      >
        {message}
      </Text>
    </View>
  );
}
