import type {Tier} from '@moonwake/contracts/user';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import {TIER_BENEFITS} from '@/constants/plans';

type Props = {tier: Tier};

export default function BenefitList({tier}: Props): ReactElement {
  return (
    <View className="gap-1">
      {TIER_BENEFITS[tier].map(benefit => (
        <View key={benefit} className="flex-row gap-2">
          <Icon name="checkmark" size={17} color="primary" />
          <Text variant="small" className="flex-1">
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}
