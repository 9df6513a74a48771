import type {QuotaName} from '@moonwake/contracts/quotas';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Chip from '@/components/common/Chip';
import {useUsage} from '@/hooks/useUsage';
import {formatCount} from '@/utils/formatCount';
import {QUOTA_NOUNS} from '@/utils/quotaMessages';
import {getRemainingCount} from '@/utils/quotas';

type Props = {quota: QuotaName};

export default function QuotaBadge({quota}: Props): ReactElement | null {
  const usage = useUsage().data;
  if (!usage) {
    return null;
  }
  const count = getRemainingCount(usage[quota]);
  const noun = QUOTA_NOUNS[quota];
  return (
    <View
      accessible
      aria-label={
        count === null
          ? `Unlimited ${noun}s`
          : `${formatCount(count, noun)} left this month`
      }
    >
      <Chip
        size="large"
        label={count === null ? 'No limit' : `${count} left`}
      />
    </View>
  );
}
