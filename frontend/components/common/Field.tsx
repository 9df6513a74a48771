import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import Text from './Text';

type Props = {label?: string; error?: string; children: ReactNode};

/** Lays out a form control with its label above and its error below. */
export default function Field({label, error, children}: Props): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      {label !== undefined && (
        <Text variant="small" weight="semibold">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="small" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}
