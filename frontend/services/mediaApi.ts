import {
  mediaItemSchema,
  type MediaItem,
  type MediaRequest,
} from '@moonwake/contracts/media';

import {JOB_REQUEST_TIMEOUT_MS} from '@/constants/generation';
import {hasErrorCode} from '@/utils/requestError';

import {emptyBodySchema, type ApiClient} from './apiClient';

function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) {
    return null;
  }
  throw error;
}

export function requestMedia(
  client: ApiClient,
  dreamId: string,
  data: MediaRequest,
): Promise<MediaItem> {
  return client.sendRequest(
    {
      method: 'POST',
      url: `/dreams/${dreamId}/media`,
      data,
      timeout: JOB_REQUEST_TIMEOUT_MS,
    },
    mediaItemSchema,
  );
}

/** Resolves to null if the item has been deleted. */
export function fetchMediaItem(
  client: ApiClient,
  mediaId: string,
): Promise<MediaItem | null> {
  return client
    .sendRequest({url: `/media/${mediaId}`}, mediaItemSchema)
    .catch(ignoreNotFound);
}

/** Succeeds if the item has already been deleted. */
export async function deleteMediaItem(
  client: ApiClient,
  mediaId: string,
): Promise<void> {
  await client
    .sendRequest({method: 'DELETE', url: `/media/${mediaId}`}, emptyBodySchema)
    .catch(ignoreNotFound);
}
