import {PLAN_TERMS, type Entitlement} from '@moonwake/contracts/billing';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {openURL} from 'expo-linking';

import Notice from '@/components/common/Notice';
import {PERIOD_TEXTS, STORES, TIER_NAMES} from '@/constants/plans';
import {useSnackbar} from '@/hooks/useSnackbar';

type Props = {entitlement: Entitlement};

export default function SubscriptionNotice({entitlement}: Props): ReactElement {
  const {showSnackbar} = useSnackbar();
  const {tier, period} = PLAN_TERMS[entitlement.planId];
  const store = STORES[entitlement.platform];

  function openStoreSubscriptions(): void {
    openURL(store.subscriptionsUrl).catch(() =>
      showSnackbar(`Couldn’t open ${store.name}.`),
    );
  }

  return (
    <Notice
      tone="info"
      title={`${TIER_NAMES[tier]}, billed ${PERIOD_TEXTS[period].renewal}`}
      message={`Through ${store.name}. This period ends on ${format(entitlement.expiresAt, 'd MMMM yyyy')}.`}
      actions={[
        {label: 'Manage subscription', onPress: openStoreSubscriptions},
      ]}
    />
  );
}
