import {adListSchema, type Ad} from '@moonwake/contracts/ads';

import type {ApiClient} from './apiClient';

export async function fetchAds(client: ApiClient): Promise<Ad[]> {
  const {items} = await client.sendRequest({url: '/ads'}, adListSchema);
  return items;
}
