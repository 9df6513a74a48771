import type {Entitlement} from '@moonwake/contracts/billing';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import StatusLine from '@/components/common/StatusLine';
import Text from '@/components/common/Text';
import {PERIOD_TEXTS, STORES, TIER_NAMES} from '@/constants/plans';
import type {Checkout} from '@/hooks/billing/useCheckout';
import type {PlanSelection} from '@/hooks/billing/usePlanSelection';
import {useAccount} from '@/hooks/useAccount';

type Props = {
  selection: PlanSelection;
  checkout: Checkout;
  entitlement: Entitlement | null;
  isEntitlementKnown: boolean;
};

function formatRenewalTerms({
  selectedPeriod,
  selectedPlan,
}: PlanSelection): string {
  const price = selectedPlan ? ` at ${selectedPlan.displayPrice}` : '';
  return `Renews ${PERIOD_TEXTS[selectedPeriod].renewal}${price} until you cancel in the store.`;
}

export default function CheckoutFooter({
  selection,
  checkout,
  entitlement,
  isEntitlementKnown,
}: Props): ReactElement {
  const {billing} = useAccount();
  const {selectedPlan, selectedTier} = selection;
  const isCurrentPlan =
    entitlement !== null && entitlement.planId === selectedPlan?.id;
  // One store cannot replace the other's subscription, so the user would pay for both.
  const isBilledElsewhere =
    entitlement !== null && entitlement.platform !== billing.platform;

  return (
    <>
      {checkout.outcome === 'cancelled' && (
        <View className="items-center">
          <StatusLine
            icon="information-circle-outline"
            message="Cancelled. You weren’t charged."
          />
        </View>
      )}
      <Button
        label={
          isCurrentPlan
            ? 'This is your plan'
            : `Continue with ${TIER_NAMES[selectedTier]}`
        }
        isBusy={checkout.isBusy}
        isDisabled={
          !selectedPlan ||
          !isEntitlementKnown ||
          isCurrentPlan ||
          isBilledElsewhere
        }
        onPress={() => selectedPlan && checkout.purchasePlan(selectedPlan.id)}
      />
      <Text variant="caption" color="onSurfaceVariant" className="text-center">
        {isBilledElsewhere
          ? `You subscribed through ${STORES[entitlement.platform].name}. Change your plan there.`
          : formatRenewalTerms(selection)}
      </Text>
    </>
  );
}
