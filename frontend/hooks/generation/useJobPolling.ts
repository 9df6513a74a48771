import type {Dream} from '@moonwake/contracts/dream';
import {isActiveJob} from '@moonwake/contracts/generationJobs';
import {useQueries, useQuery} from '@tanstack/react-query';
import {subMinutes} from 'date-fns/subMinutes';
import {useIsFocused} from 'expo-router';
import {useMemo} from 'react';

import {fetchMediaItem} from '@/services/mediaApi';
import type {DreamRecord} from '@/sync/record/types';
import {getPollDelayMs} from '@/utils/polling';

import {useAccount} from '../useAccount';
import {useUsageRefresh} from './useUsageRefresh';

/** A failed extraction changes nothing, so polling stops after these delays. */
const THEME_POLL_DELAYS_MS = [1000, 2000, 4000, 8000, 15_000, 30_000];
const THEME_MAX_AGE_MINUTES = 10;

function listRevisionsAwaitingThemes(dreams: Dream[]): string[] {
  const cutoffTime = subMinutes(
    new Date(),
    THEME_MAX_AGE_MINUTES,
  ).toISOString();
  return dreams
    .filter(
      ({themes, updatedAt}) => themes.length === 0 && updatedAt > cutoffTime,
    )
    .map(({id, revision}) => `${id}:${revision}`);
}

/** While the screen is focused, pulls the results of the jobs that `records` await. */
export function useJobPolling(records: DreamRecord[]): void {
  const {client, journal} = useAccount();
  const isFocused = useIsFocused();
  const {activeItems, awaitedRevisions} = useMemo(() => {
    const dreams = records.flatMap(({snapshot}) => snapshot ?? []);
    return {
      activeItems: dreams.flatMap(({media}) => media).filter(isActiveJob),
      awaitedRevisions: listRevisionsAwaitingThemes(dreams),
    };
  }, [records]);

  useUsageRefresh(activeItems);

  // The server fails a job after 10 minutes, which bounds this polling.
  useQueries({
    queries: activeItems.map(({id, status}) => ({
      queryKey: ['media', id, status],
      async queryFn() {
        const item = await fetchMediaItem(client, id);
        if (item?.status !== status) {
          await journal.pullRecords();
        }
        return item;
      },
      enabled: isFocused,
      refetchInterval: getPollDelayMs,
      gcTime: 0,
    })),
  });

  useQuery({
    queryKey: ['themes', awaitedRevisions],
    queryFn: () => journal.pullRecords().then(() => null),
    // With initial data, the first pull waits for the first delay.
    initialData: null,
    staleTime: Infinity,
    enabled: isFocused && awaitedRevisions.length > 0,
    refetchInterval: ({state}) => THEME_POLL_DELAYS_MS[state.dataUpdateCount],
    gcTime: 0,
  });
}
