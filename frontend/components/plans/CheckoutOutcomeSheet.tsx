import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Sheet from '@/components/common/Sheet';
import Text from '@/components/common/Text';
import {TIER_NAMES} from '@/constants/plans';
import type {CheckoutOutcome} from '@/hooks/billing/useCheckout';
import {useUser} from '@/hooks/useAccount';
import {navigateBack} from '@/utils/navigation';

import BenefitList from './BenefitList';

const OUTCOME_TEXTS = {
  scheduled: {
    title: 'Your change is booked',
    message:
      'You keep your current plan until this period ends. The new one starts then.',
  },
  pending: {
    title: 'Waiting for the store',
    message:
      'The payment still needs to be approved. Your plan starts as soon as it is, so there’s no need to buy again.',
  },
  unconfirmed: {
    title: 'Almost there',
    message:
      'The store has your purchase, but we couldn’t confirm it yet. We’ll try again each time you open Moonwake, so there’s no need to buy again.',
  },
  purchase_failed: {
    title: 'The purchase didn’t go through',
    message:
      'Check your connection and the payment method in your store account, then try again.',
  },
  purchase_in_use: {
    title: 'Already in use',
    message:
      'This subscription belongs to another Moonwake account. Sign in to that account to use it.',
  },
  not_found: {
    title: 'Nothing to restore',
    message:
      'We found no active subscription. Check that this phone uses the store account you bought it with.',
  },
  restore_failed: {
    title: 'Couldn’t restore purchases',
    message: 'Check your connection and try again.',
  },
};

type Props = {
  outcome: Exclude<CheckoutOutcome, 'cancelled'>;
  onDismiss: () => void;
};

export default function CheckoutOutcomeSheet({
  outcome,
  onDismiss,
}: Props): ReactElement {
  const {tier} = useUser();

  function closePlans(): void {
    onDismiss();
    navigateBack();
  }

  if (outcome === 'purchased' || outcome === 'restored') {
    const greeting = outcome === 'purchased' ? 'Welcome' : 'Welcome back';
    return (
      <Sheet title={`${greeting} to ${TIER_NAMES[tier]}`} onDismiss={onDismiss}>
        <Text color="onSurfaceVariant">It’s all ready to use.</Text>
        <BenefitList tier={tier} />
        <Button label="Done" onPress={closePlans} />
      </Sheet>
    );
  }

  const {title, message} = OUTCOME_TEXTS[outcome];
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Text color="onSurfaceVariant">{message}</Text>
      <Button label="OK" onPress={onDismiss} />
    </Sheet>
  );
}
