import {HISTORY_DAY_COUNT} from '@moonwake/contracts/coach';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';

const LABEL = `Read my last ${HISTORY_DAY_COUNT} days`;

/** Opens the coach's history analysis. */
export default function HistoryCard(): ReactElement {
  return (
    <Touchable aria-label={LABEL} onPress={() => router.navigate('/coach')}>
      <Card className="flex-row items-center gap-3 px-4 py-3">
        <Icon name="chatbubble-ellipses-outline" color="primary" />
        <View className="flex-1">
          <Text weight="bold">{LABEL}</Text>
          <Text variant="small" color="onSurfaceVariant">
            Ask the coach what keeps returning
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Card>
    </Touchable>
  );
}
