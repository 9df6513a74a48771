import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import Icon from '@/components/common/Icon';
import StoredImage from '@/components/common/StoredImage';

type Props = {storageKey: string | null; unsavedUri?: string};

export default function FacePortrait({
  storageKey,
  unsavedUri,
}: Props): ReactElement {
  return (
    <View className="my-1 h-40 w-40 items-center justify-center self-center overflow-hidden rounded-full bg-surfaceVariant">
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
