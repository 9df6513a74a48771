import type {Entitlement} from '@moonwake/contracts/billing';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useAccount} from '../useAccount';

/** Each fetch also sends the store's receipts to the server. */
export function useEntitlement(): UseQueryResult<Entitlement | null> {
  const {billing} = useAccount();
  return useQuery({
    queryKey: ['entitlement'],
    queryFn: billing.currentEntitlement,
  });
}
