import type {Tier} from '@moonwake/contracts/user';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import Chip from '@/components/common/Chip';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import {TIER_NAMES} from '@/constants/plans';
import type {PlanSelection} from '@/hooks/billing/usePlanSelection';
import {useUser} from '@/hooks/useAccount';
import {findPlan, formatPlanPrice} from '@/utils/planPrices';

import BenefitList from './BenefitList';

type Props = {tier: Tier; selection: PlanSelection};

export default function TierCard({tier, selection}: Props): ReactElement {
  const user = useUser();
  const plan = findPlan(selection.plans, tier, selection.selectedPeriod);
  const isSelected = tier === selection.selectedTier;

  const card = (
    <Card
      className={`gap-2 border-2 px-4 py-3.5 ${isSelected ? 'border-primary' : 'border-surface'}`}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="flex-row items-center gap-2">
          <Text variant="heading">{TIER_NAMES[tier]}</Text>
          {tier === user.tier && <Chip label="Your plan" />}
        </View>
        {plan && (
          <Text
            variant="small"
            weight="bold"
            color={isSelected ? 'primary' : 'onSurfaceVariant'}
          >
            {formatPlanPrice(plan)}
          </Text>
        )}
        {tier !== 'free' && selection.isLoadingPlans && (
          <View className="h-3 w-20 rounded-full bg-outlineVariant" />
        )}
      </View>
      <BenefitList tier={tier} />
    </Card>
  );

  return tier === 'free' ? (
    card
  ) : (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => selection.selectTier(tier)}
    >
      {card}
    </Touchable>
  );
}
