// A null `dreamId` selects the history analyses.
import type {CoachAnalysis} from '@moonwake/contracts/coach';
import {isActiveJob} from '@moonwake/contracts/generationJobs';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {fetchAnalyses, requestAnalysis} from '@/services/coachApi';
import {getPollDelayMs} from '@/utils/polling';

import {useRequestId} from '../generation/useRequestId';
import {useUsageRefresh} from '../generation/useUsageRefresh';
import {useAccount} from '../useAccount';
import {USAGE_QUERY_KEY} from '../useUsage';

/** Lists the analyses, newest first, and polls while one is unfinished. */
export function useAnalyses(
  dreamId: string | null,
): UseQueryResult<CoachAnalysis[]> {
  const {client} = useAccount();
  const analysesQuery = useQuery({
    queryKey: ['analyses', dreamId],
    queryFn: () => fetchAnalyses(client, dreamId),
    refetchInterval: query =>
      query.state.data?.some(isActiveJob) && getPollDelayMs(query),
  });
  useUsageRefresh(analysesQuery.data?.filter(isActiveJob) ?? []);
  return analysesQuery;
}

export function useStartAnalysis(dreamId: string | null): () => Promise<void> {
  const {client, queryClient} = useAccount();
  const sendWithId = useRequestId();
  return async () => {
    const analysis = await sendWithId(dreamId ?? 'history', id =>
      requestAnalysis(client, dreamId, id),
    );
    queryClient.setQueryData<CoachAnalysis[]>(
      ['analyses', dreamId],
      (analyses = []) => [
        analysis,
        ...analyses.filter(({id}) => id !== analysis.id),
      ],
    );
    void queryClient.invalidateQueries({queryKey: USAGE_QUERY_KEY});
  };
}
