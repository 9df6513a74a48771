// Only the statement that moves a row from active to failed returns that row,
// so each job is refunded at most once.
import type {JobError} from '@moonwake/contracts/generationJobs';
import {QUOTA_NAMES_BY_MEDIA_KIND} from '@moonwake/contracts/quotas';
import type {SQL} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {analyses, mediaItems} from '../../db/tables/generation';
import {applyDreamChange} from '../dreams/dreamChanges';
import {refundQuota} from '../quotas/quotaCharges';
import {matchActiveJobs} from './activeJobs';

/** Fails and refunds the active matches. `transaction` must hold their owner's lock. */
export async function failMediaJobs(
  transaction: Transaction,
  condition: SQL | undefined,
  error: JobError,
): Promise<void> {
  const failedItems = await transaction
    .update(mediaItems)
    .set({status: 'failed', error, prompt: null})
    .where(matchActiveJobs(mediaItems, condition))
    .returning();
  for (const item of failedItems) {
    await refundQuota(transaction, item, QUOTA_NAMES_BY_MEDIA_KIND[item.kind]);
    if (item.dreamId) {
      await applyDreamChange(transaction, {
        id: item.dreamId,
        userId: item.userId,
      });
    }
  }
}

/** Fails and refunds the active matches. `transaction` must hold their owner's lock. */
export async function failAnalysisJobs(
  transaction: Transaction,
  condition: SQL | undefined,
  error: JobError,
): Promise<void> {
  const failedAnalyses = await transaction
    .update(analyses)
    .set({status: 'failed', error, prompt: null})
    .where(matchActiveJobs(analyses, condition))
    .returning();
  for (const analysis of failedAnalyses) {
    await refundQuota(transaction, analysis, ['coach']);
  }
}
