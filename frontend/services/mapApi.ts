import {mapStatsSchema, type MapStat} from '@moonwake/contracts/mapStats';

import type {ApiClient} from './apiClient';

export function fetchMapStats(client: ApiClient): Promise<MapStat[]> {
  return client.sendRequest({url: '/map/stats'}, mapStatsSchema);
}
