import type {ReactElement} from 'react';
import {View} from 'react-native';

/** Indexed by dream count. The last entry also serves higher counts. */
const CLASS_NAMES = [
  'bg-outlineVariant',
  'bg-primary opacity-60',
  'bg-primary',
];

/** An undefined `dreamCount` is a date outside the range. */
type Props = {dreamCount: number | undefined};

export default function HeatCell({dreamCount}: Props): ReactElement {
  const className =
    dreamCount === undefined
      ? ''
      : (CLASS_NAMES[dreamCount] ?? CLASS_NAMES.at(-1));
  return <View className={`flex-1 rounded ${className}`} />;
}
