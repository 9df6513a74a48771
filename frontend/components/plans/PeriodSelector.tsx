import type {BillingPeriod} from '@moonwake/contracts/billing';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import {PERIOD_TEXTS} from '@/constants/plans';
import type {PlanSelection} from '@/hooks/billing/usePlanSelection';
import {getAnnualDiscountPercent} from '@/utils/planPrices';

const PERIODS: BillingPeriod[] = ['monthly', 'annual'];

type Props = {selection: PlanSelection};

export default function PeriodSelector({selection}: Props): ReactElement {
  const {plans, selectedTier, selectedPeriod, selectPeriod} = selection;
  const discountPercent = getAnnualDiscountPercent(plans, selectedTier);

  return (
    <View
      role="radiogroup"
      aria-label="Billing period"
      className="flex-row rounded-full bg-surfaceVariant"
    >
      {PERIODS.map(period => (
        <Touchable
          key={period}
          role="radio"
          aria-checked={period === selectedPeriod}
          className={`min-h-11 flex-1 justify-center rounded-full border-2 ${period === selectedPeriod ? 'border-primary bg-surface' : 'border-surfaceVariant bg-surfaceVariant'}`}
          onPress={() => selectPeriod(period)}
        >
          <Text
            variant="small"
            weight="semibold"
            color={period === selectedPeriod ? 'onSurface' : 'onSurfaceVariant'}
            className="text-center"
          >
            {PERIOD_TEXTS[period].name}
            {period === 'annual' && discountPercent > 0 && (
              <Text variant="small" weight="semibold" color="primary">
                {` · save ${discountPercent}%`}
              </Text>
            )}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
