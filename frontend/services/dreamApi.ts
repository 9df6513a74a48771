import {
  dreamChangesSchema,
  dreamSchema,
  type Dream,
  type DreamChanges,
} from '@moonwake/contracts/dream';
import type {
  CreateDreamRequest,
  UpdateDreamRequest,
} from '@moonwake/contracts/dreamRequests';

import {emptyBodySchema, type ApiClient} from './apiClient';

/** A page of changes can be a megabyte. */
const CHANGES_TIMEOUT_MS = 60_000;

export function fetchDreamChanges(
  client: ApiClient,
  cursor: string | null,
): Promise<DreamChanges> {
  return client.sendRequest(
    {url: '/dreams', params: {cursor}, timeout: CHANGES_TIMEOUT_MS},
    dreamChangesSchema,
  );
}

export function fetchDream(client: ApiClient, dreamId: string): Promise<Dream> {
  return client.sendRequest({url: `/dreams/${dreamId}`}, dreamSchema);
}

export function createDream(
  client: ApiClient,
  data: CreateDreamRequest,
): Promise<Dream> {
  return client.sendRequest(
    {method: 'POST', url: '/dreams', data},
    dreamSchema,
  );
}

export function updateDream(
  client: ApiClient,
  dreamId: string,
  data: UpdateDreamRequest,
): Promise<Dream> {
  return client.sendRequest(
    {method: 'PATCH', url: `/dreams/${dreamId}`, data},
    dreamSchema,
  );
}

export async function deleteDream(
  client: ApiClient,
  dreamId: string,
  baseRevision: number,
): Promise<void> {
  await client.sendRequest(
    {method: 'DELETE', url: `/dreams/${dreamId}`, params: {baseRevision}},
    emptyBodySchema,
  );
}
