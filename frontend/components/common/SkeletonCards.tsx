import type {ReactElement} from 'react';
import {View} from 'react-native';

import Card from './Card';

type Props = {cardCount?: number};

export default function SkeletonCards({cardCount = 4}: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="gap-2.5"
    >
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index} className="gap-2.5 p-4">
          <View className="h-3 w-1/4 rounded-full bg-outlineVariant" />
          <View className="h-4 w-3/5 rounded-full bg-outlineVariant" />
          <View className="h-3 w-full rounded-full bg-outlineVariant" />
          <View className="h-3 w-4/5 rounded-full bg-outlineVariant" />
        </Card>
      ))}
    </View>
  );
}
