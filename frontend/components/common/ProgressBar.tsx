import type {ReactElement} from 'react';
import {View} from 'react-native';

/** `fraction` is 0..1. Adjacent text gives the value to screen readers. */
type Props = {fraction: number};

export default function ProgressBar({fraction}: Props): ReactElement {
  return (
    <View
      aria-hidden
      className="h-1 overflow-hidden rounded-full bg-outlineVariant"
    >
      <View
        className="h-full rounded-full bg-primary"
        style={{width: `${Math.min(1, fraction) * 100}%`}}
      />
    </View>
  );
}
