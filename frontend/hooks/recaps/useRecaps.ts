import {isActiveJob} from '@moonwake/contracts/generationJobs';
import type {Recap} from '@moonwake/contracts/recap';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {fetchRecaps} from '@/services/recapApi';
import {getPollDelayMs} from '@/utils/polling';

import {useAccount} from '../useAccount';

export const RECAPS_QUERY_KEY = ['recaps'];

export function useRecaps(): UseQueryResult<Recap[]> {
  const {client} = useAccount();
  return useQuery({
    queryKey: RECAPS_QUERY_KEY,
    queryFn: () => fetchRecaps(client),
    refetchInterval: query =>
      query.state.data?.some(isActiveJob) && getPollDelayMs(query),
  });
}
