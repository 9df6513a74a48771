import {
  accountExportSchema,
  type AccountExport,
} from '@moonwake/contracts/accountExport';

import {emptyBodySchema, type ApiClient} from './apiClient';

/** A journal of 5,000 dreams is about 7 MB. */
const EXPORT_TIMEOUT_MS = 180_000;

export function fetchAccountExport(client: ApiClient): Promise<AccountExport> {
  return client.sendRequest(
    {url: '/me/export', timeout: EXPORT_TIMEOUT_MS},
    accountExportSchema,
  );
}

export async function requestAccountDeletion(client: ApiClient): Promise<void> {
  await client.sendRequest({method: 'DELETE', url: '/me'}, emptyBodySchema);
}
