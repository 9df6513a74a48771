import type {Usage} from '@moonwake/contracts/quotas';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {fetchUsage} from '@/services/userApi';

import {useAccount, useUser} from './useAccount';

export const USAGE_QUERY_KEY = ['usage'];

export function useUsage(): UseQueryResult<Usage> {
  const {client} = useAccount();
  // The tier is in the key, so a purchase or an expiry reloads the limits.
  const {tier} = useUser();
  return useQuery({
    queryKey: [...USAGE_QUERY_KEY, tier],
    queryFn: () => fetchUsage(client),
  });
}
