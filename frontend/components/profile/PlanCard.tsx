import type {Usage} from '@moonwake/contracts/quotas';
import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import ProgressBar from '@/components/common/ProgressBar';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import {TIER_NAMES} from '@/constants/plans';
import {useUser} from '@/hooks/useAccount';
import {useUsage} from '@/hooks/useUsage';
import {formatQuotaResetDate, getRemainingCount} from '@/utils/quotas';

/** Describes the image quota, or the video quota on a tier with unlimited images. */
function describeUsage(usage: Usage): {text: string; fraction: number} {
  const quotaName = usage.images.limit === null ? 'videos' : 'images';
  const {limit} = usage[quotaName];
  const remainingCount = getRemainingCount(usage[quotaName]);
  if (!limit || remainingCount === null) {
    return {text: 'Unlimited images', fraction: 1};
  }
  return {
    text: `${remainingCount} of ${limit} ${quotaName} left until ${formatQuotaResetDate(usage.resetsAt)}`,
    fraction: remainingCount / limit,
  };
}

export default function PlanCard(): ReactElement {
  const {tier} = useUser();
  const {data: usage, isError} = useUsage();
  const statusText = isError
    ? 'Your allowance needs a connection'
    : 'Checking your allowance…';
  const {text, fraction} = usage
    ? describeUsage(usage)
    : {text: statusText, fraction: 0};

  return (
    <Touchable
      className="gap-2.5 rounded-card bg-surfaceVariant px-4 py-3.5"
      onPress={() => router.navigate('/plans')}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading">{TIER_NAMES[tier]} plan</Text>
        <Text variant="small" weight="semibold" color="primary">
          {tier === 'free' ? 'See plans' : 'Manage'}
        </Text>
      </View>
      <ProgressBar fraction={fraction} />
      <Text variant="small" color="onSurfaceVariant">
        {text}
      </Text>
    </Touchable>
  );
}
