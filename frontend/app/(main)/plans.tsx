import {TIERS} from '@moonwake/contracts/user';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import LegalLinks from '@/components/auth/LegalLinks';
import NavigationBar from '@/components/common/NavigationBar';
import Notice from '@/components/common/Notice';
import PageTitle from '@/components/common/PageTitle';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import Button from '@/components/common/Button';
import CheckoutFooter from '@/components/plans/CheckoutFooter';
import CheckoutOutcomeSheet from '@/components/plans/CheckoutOutcomeSheet';
import PeriodSelector from '@/components/plans/PeriodSelector';
import SubscriptionNotice from '@/components/plans/SubscriptionNotice';
import TierCard from '@/components/plans/TierCard';
import {useCheckout} from '@/hooks/billing/useCheckout';
import {useEntitlement} from '@/hooks/billing/useEntitlement';
import {usePlanSelection} from '@/hooks/billing/usePlanSelection';

export default function PlansRoute(): ReactElement {
  const {
    data: entitlement = null,
    error,
    isSuccess,
    refetch,
  } = useEntitlement();
  const selection = usePlanSelection(entitlement);
  const checkout = useCheckout();
  // The offered tier must be on screen, and Ultra is not when it comes last.
  const [tiers] = useState(() =>
    selection.selectedTier === 'ultra' ? [...TIERS].reverse() : TIERS,
  );

  return (
    <Screen>
      <NavigationBar leadingAction="close">
        <Button
          label="Restore purchases"
          variant="text"
          onPress={checkout.restorePurchases}
        />
      </NavigationBar>
      <ScrollPage
        footer={
          <CheckoutFooter
            selection={selection}
            checkout={checkout}
            entitlement={entitlement}
            isEntitlementKnown={isSuccess}
          />
        }
      >
        <PageTitle title="See more of your dreams" />
        <RequestErrorNotice error={error} onRetry={() => void refetch()} />
        {!error && !selection.isLoadingPlans && !selection.selectedPlan && (
          <Notice
            title="Couldn’t load prices"
            message="Check your connection, and that you’re signed in to your store account."
            actions={[{label: 'Try again', onPress: selection.reloadPlans}]}
          />
        )}
        {entitlement && <SubscriptionNotice entitlement={entitlement} />}
        <PeriodSelector selection={selection} />
        <View role="radiogroup" aria-label="Plan" className="grow gap-2.5">
          {tiers.map(tier => (
            <TierCard key={tier} tier={tier} selection={selection} />
          ))}
        </View>
        <View className="-mb-4">
          <LegalLinks />
        </View>
      </ScrollPage>
      {checkout.outcome && checkout.outcome !== 'cancelled' && (
        <CheckoutOutcomeSheet
          outcome={checkout.outcome}
          onDismiss={checkout.clearOutcome}
        />
      )}
    </Screen>
  );
}
