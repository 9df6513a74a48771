import {MIN_RECAP_DREAM_COUNT, type RecapList} from '@moonwake/contracts/recap';
import {and, count, desc, eq, gte, isNotNull, isNull} from 'drizzle-orm';

import {enqueueJob, type JobPayloads} from '../../db/jobQueue';
import {runTransaction} from '../../db/transaction';
import {dreams} from '../../db/tables/dreams';
import {mediaItems} from '../../db/tables/generation';
import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {refreshSubscriptions} from '../billing/refreshSubscriptions';
import {serializeMediaItem} from '../media/mediaItems';
import {getEffectiveTier} from '../users/users';
import {getPreviousMonth, matchDreamsInMonth} from './recapMonth';

/** Enqueues last month's recap for each eligible user who has none. */
export async function buildRecaps(
  dependencies: Dependencies,
  {_cron}: JobPayloads['build-recaps'],
): Promise<void> {
  const {database, logger, getCurrentTime} = dependencies;
  if (!dependencies.recapRenderer || !dependencies.recapScriptGenerator) {
    logger.error('Recaps need TEXT_URL and RECAP_FONT_PATH');
    return;
  }
  // After downtime, a renewal may not have been polled yet.
  await refreshSubscriptions(dependencies);
  // A run that was missed during downtime carries the time that it was due.
  const dueTime = _cron ? new Date(_cron.ts) : getCurrentTime();
  const month = getPreviousMonth(dueTime);
  const candidates = await database
    .select({user: users})
    .from(users)
    .innerJoin(dreams, eq(dreams.userId, users.id))
    .where(
      and(
        eq(users.tier, 'ultra'),
        isNull(users.deletedAt),
        matchDreamsInMonth(month),
      ),
    )
    .groupBy(users.id)
    .having(gte(count(), MIN_RECAP_DREAM_COUNT));

  for (const {user} of candidates.filter(
    candidate => getEffectiveTier(candidate.user, dueTime) === 'ultra',
  )) {
    await runTransaction(database, async transaction => {
      const [item] = await transaction
        .insert(mediaItems)
        .values({
          userId: user.id,
          month,
          kind: 'recap',
          status: 'queued',
          createdAt: getCurrentTime(),
        })
        .onConflictDoNothing()
        .returning();
      if (item) {
        await enqueueJob(transaction, 'render-recap', {mediaId: item.id});
      }
    });
  }
}

export async function listRecaps(
  {database}: Dependencies,
  userId: string,
): Promise<RecapList> {
  const items = await database
    .select()
    .from(mediaItems)
    .where(and(eq(mediaItems.userId, userId), isNotNull(mediaItems.month)))
    .orderBy(desc(mediaItems.month));
  return {
    items: items.flatMap(item =>
      item.month
        ? {
            ...serializeMediaItem(item),
            month: item.month,
            captions: item.captions ?? [],
          }
        : [],
    ),
  };
}
