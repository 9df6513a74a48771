import {recapListSchema, type Recap} from '@moonwake/contracts/recap';

import type {ApiClient} from './apiClient';

export async function fetchRecaps(client: ApiClient): Promise<Recap[]> {
  const {items} = await client.sendRequest({url: '/recaps'}, recapListSchema);
  return items;
}
