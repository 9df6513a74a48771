import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {CARD_SHADOW} from '@/constants/layout';

type Props = Omit<ViewProps, 'style'>;

export default function Card({
  className = '',
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      className={`rounded-card bg-surface ${className}`}
      style={CARD_SHADOW}
      {...viewProps}
    />
  );
}
