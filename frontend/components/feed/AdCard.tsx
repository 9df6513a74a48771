import type {Ad} from '@moonwake/contracts/ads';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Chip from '@/components/common/Chip';
import NightIllustration from '@/components/common/NightIllustration';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';

type Props = {ad: Ad};

export default function AdCard({ad}: Props): ReactElement {
  return (
    <Touchable
      testID="ad-card"
      className="mb-2.5 gap-2 rounded-card border border-outlineVariant bg-background p-4"
      onPress={() => router.navigate('/plans')}
    >
      <View className="flex-row items-center gap-2">
        <Chip label="Ad" />
        <Text variant="caption" color="onSurfaceVariant" className="shrink">
          {ad.sponsor}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="heading">{ad.title}</Text>
          <Text variant="small" color="onSurfaceVariant">
            {ad.body}
          </Text>
          <Text variant="small" weight="bold" color="primary">
            See plans
          </Text>
        </View>
        <NightIllustration size={72} />
      </View>
    </Touchable>
  );
}
