import type {ReactElement} from 'react';
import {View} from 'react-native';

import Text from '@/components/common/Text';
import {useUser} from '@/hooks/useAccount';

export default function SharingSummary(): ReactElement {
  const {displayName} = useUser();
  return (
    <View className="gap-2 rounded-card bg-surfaceVariant px-4 py-3">
      <Text variant="small">
        <Text variant="small" weight="bold">
          Sharing shows
        </Text>{' '}
        your name ({displayName}), when you shared it, and its title, full text,
        themes, images and videos, including any with your face. Later edits and
        new images show too. Searching for your name shows your country. If it’s
        ever reported, moderators can read it too.
      </Text>
      <Text variant="small">
        <Text variant="small" weight="bold">
          It never shows
        </Text>{' '}
        your recordings, ratings, tags, coach notes or e-mail.
      </Text>
    </View>
  );
}
