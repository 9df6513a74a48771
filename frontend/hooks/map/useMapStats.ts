import {mapStatsSchema, type MapStat} from '@moonwake/contracts/mapStats';
import {useQuery} from '@tanstack/react-query';
import {useIsFocused} from 'expo-router';

import {fetchMapStats} from '@/services/mapApi';
import {ignoreError} from '@/utils/ignoreError';

import {useAccount} from '../useAccount';
import {useRuntime} from '../useRuntime';

/** Not per account, because every user receives the same rows. */
const STORAGE_KEY = 'map-stats';
const STALE_MS = 60_000;

type MapStats = {
  /** The newest result, which can be from an earlier launch. */
  stats?: MapStat[];
  error: Error | null;
  reloadStats: () => void;
};

export function useMapStats(): MapStats {
  const {client} = useAccount();
  const {keyValueStorage} = useRuntime().adapters;
  const serverQuery = useQuery({
    queryKey: ['map-stats', 'server'],
    async queryFn() {
      const stats = await fetchMapStats(client);
      await keyValueStorage
        .setItem(STORAGE_KEY, JSON.stringify(stats))
        .catch(ignoreError);
      return stats;
    },
    enabled: useIsFocused(),
    staleTime: STALE_MS,
  });
  const storageQuery = useQuery({
    queryKey: ['map-stats', 'storage'],
    async queryFn() {
      const json = await keyValueStorage.getItem(STORAGE_KEY);
      return json === null ? null : mapStatsSchema.parse(JSON.parse(json));
    },
    enabled: serverQuery.data === undefined,
  });

  return {
    stats: serverQuery.data ?? storageQuery.data ?? undefined,
    error: serverQuery.error,
    reloadStats: () => void serverQuery.refetch(),
  };
}
