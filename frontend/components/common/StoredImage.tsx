import {Image} from 'expo-image';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useAccount} from '@/hooks/useAccount';

const FADE_MS = 200;

type Props = {
  storageKey: string;
  /** A video's thumbnail is its poster. */
  size?: 'thumbnail';
  label?: string;
  contentFit?: 'cover' | 'contain';
  onError?: () => void;
};

/** An image from the API that fills its parent. */
export default function StoredImage({
  storageKey,
  size,
  label,
  contentFit = 'cover',
  onError,
}: Props): ReactElement {
  const {client} = useAccount();
  const source = useMemo(
    () => client.getFileSource(storageKey, size),
    [client, storageKey, size],
  );
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      accessible={label !== undefined}
      accessibilityLabel={label}
      contentFit={contentFit}
      transition={FADE_MS}
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
