import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import Icon from '@/components/common/Icon';
import StoredImage from '@/components/common/StoredImage';

const WINDOW_HEIGHT_FRACTION = 0.19;

type Props = {storageKey: string | null; unsavedUri?: string};

export default function FacePortrait({
  storageKey,
  unsavedUri,
}: Props): ReactElement {
  const size = Math.round(
    useWindowDimensions().height * WINDOW_HEIGHT_FRACTION,
  );

  return (
    <View
      className="my-1 items-center justify-center self-center overflow-hidden rounded-full bg-surfaceVariant"
      style={{width: size, height: size}}
    >
      <Icon name="happy-outline" size={64} color="primary" />
      {unsavedUri !== undefined && (
        <Image
          source={{uri: unsavedUri}}
          accessible
          accessibilityLabel="The photo you chose"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {unsavedUri === undefined && storageKey !== null && (
        <StoredImage storageKey={storageKey} label="Your face photo" />
      )}
    </View>
  );
}
