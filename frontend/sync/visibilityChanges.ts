// A visibility change bypasses the queue: a retry hours later could publish a
// dream that the user no longer wants to share.
import type {Dream, Visibility} from '@moonwake/contracts/dream';

import {fetchDream} from '@/services/dreamApi';
import {updateVisibility} from '@/services/postApi';
import {hasErrorCode} from '@/utils/requestError';

import {hasUnsyncedData} from './record/record';
import {applySnapshot} from './record/snapshots';
import type {DreamRecord} from './record/types';
import type {SyncContext} from './syncContext';

export type VisibilityChange = {
  dreamId: string;
  visibility: Visibility;
  /** The text that was on screen when the user began the change. */
  displayedText: Pick<Dream, 'title' | 'body'>;
};

export type VisibilityOutcome =
  'changed' | 'unconfirmed' | 'unsynced_changes' | 'text_changed';

export function getDisplayedVisibility(
  record: DreamRecord,
): Visibility | 'unconfirmed' {
  return record.unconfirmedVisibilityRequestId
    ? 'unconfirmed'
    : (record.snapshot?.visibility ?? 'private');
}

function confirmRequest(
  record: DreamRecord,
  dream: Dream,
  requestId: string,
): DreamRecord {
  const {unconfirmedVisibilityRequestId, ...confirmedRecord} = record;
  const isLatestRequest = unconfirmedVisibilityRequestId === requestId;
  return applySnapshot(isLatestRequest ? confirmedRecord : record, dream);
}

/** Ignores the server's normalisation: trimming, and null for an empty title. */
function hasSameText(
  dream: Dream,
  {title, body}: VisibilityChange['displayedText'],
): boolean {
  return (
    dream.body === body.trim() && (dream.title ?? '') === (title ?? '').trim()
  );
}

async function sendVisibilityRequest(
  {client, writer}: SyncContext,
  {id, revision}: Dream,
  visibility: Visibility,
  requestId: string,
): Promise<VisibilityOutcome> {
  // Stored before the request, so that it survives a kill.
  await writer.commitUpdate(id, record => ({
    ...record,
    unconfirmedVisibilityRequestId: requestId,
  }));
  try {
    const dream = await updateVisibility(client, id, {
      visibility,
      baseRevision: revision,
    });
    await writer.commitUpdate(id, record =>
      confirmRequest(record, dream, requestId),
    );
    return 'changed';
  } catch (error) {
    return hasErrorCode(error, 'revision_conflict')
      ? 'text_changed'
      : 'unconfirmed';
  }
}

/** Rejects only if no change was sent, for example without a connection. */
export async function changeVisibility(
  context: SyncContext,
  queue: {
    syncRecord: (id: string) => Promise<void>;
    pullRecords: () => Promise<void>;
  },
  {dreamId, visibility, displayedText}: VisibilityChange,
): Promise<VisibilityOutcome> {
  const {client, index, writer, activeVisibilityRequestIds} = context;
  // An edit that cannot sync must not prevent the user from withdrawing a dream.
  const isSharing = visibility !== 'private';
  if (isSharing) {
    await queue.syncRecord(dreamId);
    if (hasUnsyncedData(index.getRecord(dreamId))) {
      return 'unsynced_changes';
    }
  }

  const dream = await fetchDream(client, dreamId);
  await writer.commitUpdate(dreamId, record => applySnapshot(record, dream));
  if (isSharing && !hasSameText(dream, displayedText)) {
    return 'text_changed';
  }

  const requestId = context.createId();
  activeVisibilityRequestIds.add(requestId);
  try {
    return await sendVisibilityRequest(context, dream, visibility, requestId);
  } finally {
    activeVisibilityRequestIds.delete(requestId);
    void queue.pullRecords();
  }
}

/** Reads the result of each request that ended without a usable response. */
export async function confirmVisibilityChanges({
  client,
  index,
  writer,
  activeVisibilityRequestIds,
}: SyncContext): Promise<void> {
  for (const {
    id,
    isDeletedOnServer,
    unconfirmedVisibilityRequestId: requestId,
  } of index.getAllRecords()) {
    if (
      requestId &&
      !activeVisibilityRequestIds.has(requestId) &&
      !isDeletedOnServer
    ) {
      const dream = await fetchDream(client, id);
      await writer.commitUpdate(id, record =>
        confirmRequest(record, dream, requestId),
      );
    }
  }
}
