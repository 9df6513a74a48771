import {useEffect} from 'react';

import {useAccount} from '../useAccount';
import {useEntitlement} from './useEntitlement';

/** Sends receipts at sign-in, on foreground and when the store reports a change. */
export function usePurchaseSync(): void {
  const {billing} = useAccount();
  const {refetch} = useEntitlement();

  useEffect(
    () => billing.subscribeToPurchases(() => void refetch()),
    [billing, refetch],
  );
}
