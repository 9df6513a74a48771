import {ACTIVE_JOB_STATUSES} from '@moonwake/contracts/jobStatus';
import {JOB_ERRORS} from '@moonwake/contracts/generationJobs';
import {differenceInHours} from 'date-fns/differenceInHours';
import {and, eq, inArray} from 'drizzle-orm';

import {requireCapability} from '../../apiError';
import type {QueryExecutor} from '../../db/database';
import {mediaItems, type MediaItemRow} from '../../db/tables/generation';
import type {Dependencies} from '../../dependencies';
import {commitMediaFiles} from '../media/commitMediaFiles';
import {HAS_ACTIVE_OWNER} from '../media/mediaItems';
import {enqueuePush} from '../push/pushDelivery';
import {createRecapScenes} from './recapScenes';

/** The queue's own retries continue for about four days, so this limit comes first. */
const RETRY_PERIOD_HOURS = 48;
/** After this long, a scene whose image keeps failing is left out. */
const SCENE_RETRY_PERIOD_HOURS = 3;

/** Returns undefined if the recap has finished, or if it or its owner was deleted. */
async function updateActiveRecap(
  executor: QueryExecutor,
  mediaId: string,
  values: Partial<MediaItemRow>,
): Promise<MediaItemRow | undefined> {
  const [item] = await executor
    .update(mediaItems)
    .set(values)
    .where(
      and(
        eq(mediaItems.id, mediaId),
        inArray(mediaItems.status, ACTIVE_JOB_STATUSES),
        HAS_ACTIVE_OWNER,
      ),
    )
    .returning();
  return item;
}

async function renderAndStoreRecap(
  dependencies: Dependencies,
  {id, userId, createdAt}: MediaItemRow,
  month: string,
): Promise<void> {
  const {database, recapRenderer, getCurrentTime} = dependencies;
  const {renderRecap} = requireCapability(recapRenderer, 'recap');
  const scenes = await createRecapScenes(dependencies, {
    userId,
    month,
    canOmitFailedScenes:
      differenceInHours(getCurrentTime(), createdAt) >=
      SCENE_RETRY_PERIOD_HOURS,
  });
  if (scenes.length === 0) {
    await updateActiveRecap(database, id, {
      status: 'failed',
      error: JOB_ERRORS.safetyRefused,
    });
    return;
  }
  const captions = scenes.map(({caption}) => caption);
  await commitMediaFiles(
    dependencies,
    userId,
    await renderRecap(scenes),
    async (transaction, files) => {
      const recap = await updateActiveRecap(transaction, id, {
        ...files,
        captions,
        status: 'ready',
      });
      if (recap) {
        await enqueuePush(transaction, userId, {
          type: 'recap_ready',
          recapId: id,
        });
      }
      return recap !== undefined;
    },
  );
}

/** Idempotent. It rethrows an error, so that the queue retries it with backoff. */
export async function runRecapJob(
  dependencies: Dependencies,
  {mediaId}: {mediaId: string},
): Promise<void> {
  const {database} = dependencies;
  const item = await updateActiveRecap(database, mediaId, {status: 'running'});
  if (!item?.month) {
    return;
  }
  try {
    await renderAndStoreRecap(dependencies, item, item.month);
  } catch (error) {
    const canRetry =
      differenceInHours(dependencies.getCurrentTime(), item.createdAt) <
      RETRY_PERIOD_HOURS;
    await updateActiveRecap(
      database,
      mediaId,
      canRetry
        ? {status: 'queued'}
        : {status: 'failed', error: JOB_ERRORS.generationFailed},
    );
    throw error;
  }
}
