// A null `dreamId` selects the history analyses.
import {
  coachAnalysisListSchema,
  coachAnalysisSchema,
  type CoachAnalysis,
} from '@moonwake/contracts/coach';

import {JOB_REQUEST_TIMEOUT_MS} from '@/constants/generation';

import type {ApiClient} from './apiClient';

function getCoachUrl(dreamId: string | null): string {
  return dreamId ? `/dreams/${dreamId}/coach` : '/coach/history';
}

export async function fetchAnalyses(
  client: ApiClient,
  dreamId: string | null,
): Promise<CoachAnalysis[]> {
  const {items} = await client.sendRequest(
    {url: getCoachUrl(dreamId)},
    coachAnalysisListSchema,
  );
  return items;
}

export function requestAnalysis(
  client: ApiClient,
  dreamId: string | null,
  id: string,
): Promise<CoachAnalysis> {
  return client.sendRequest(
    {
      method: 'POST',
      url: getCoachUrl(dreamId),
      data: {id},
      timeout: JOB_REQUEST_TIMEOUT_MS,
    },
    coachAnalysisSchema,
  );
}
