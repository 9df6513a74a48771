import {fetchDreamChanges} from '@/services/dreamApi';

import {applySnapshot, applyTombstone} from '../record/snapshots';
import type {DreamRecord} from '../record/types';
import type {SyncContext} from '../syncContext';

/** Applies the server's changes since the stored cursor. The records must be loaded. */
export async function pullChanges(
  {client, storage, writer}: SyncContext,
  unreadableIds: string[],
): Promise<void> {
  let cursor = await storage.readCursor();
  let hasMore = true;
  while (hasMore) {
    const page = await fetchDreamChanges(client, cursor);
    const updates = [
      ...page.items.map(dream => ({
        id: dream.id,
        update: (record: DreamRecord) => applySnapshot(record, dream),
      })),
      ...page.deletedIds.map(id => ({id, update: applyTombstone})),
    ];
    await writer.commitUpdates(
      updates.filter(({id}) => !unreadableIds.includes(id)),
    );
    // Written last, so a crash repeats the page instead of skipping it.
    await writer.commitCursor(page.cursor);
    ({cursor, hasMore} = page);
  }
}
