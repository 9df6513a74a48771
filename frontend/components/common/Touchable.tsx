import type {ReactElement} from 'react';
import {Pressable, type PressableProps} from 'react-native';

/** A pressable area that dims while it is pressed. */
export default function Touchable({
  className = '',
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      {...pressableProps}
    />
  );
}
