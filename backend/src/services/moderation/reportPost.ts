import {and, eq, sql} from 'drizzle-orm';

import {createValidationError} from '../../apiError';
import {reports} from '../../db/tables/social';
import type {Dependencies} from '../../dependencies';
import {applyDreamChange} from '../dreams/dreamChanges';
import {selectOpenReports} from '../posts/postAccess';
import {getVisiblePost} from '../posts/posts';
import {withAuthorLock} from './authorLock';

const AUTO_HIDE_REPORT_COUNT = 3;

/** Idempotent per reporter. */
export function reportPost(
  {database, getCurrentTime}: Dependencies,
  reporterId: string,
  postId: string,
  reason: string,
): Promise<void> {
  return withAuthorLock(database, postId, async (transaction, dream) => {
    // Checked first, because a reported post is not visible to its reporter.
    const ownReportCount = await transaction.$count(
      reports,
      and(eq(reports.dreamId, postId), eq(reports.reporterId, reporterId)),
    );
    if (ownReportCount > 0) {
      return;
    }
    const {author} = await getVisiblePost(transaction, reporterId, postId);
    if (author.id === reporterId) {
      throw createValidationError('id', "must be another user's post");
    }

    const now = getCurrentTime();
    await transaction
      .insert(reports)
      .values({dreamId: postId, reporterId, reason, createdAt: now});
    const openReportCount = await transaction.$count(
      sql`${selectOpenReports()} report`,
      sql`report.dream_id = ${postId}`,
    );
    if (openReportCount >= AUTO_HIDE_REPORT_COUNT) {
      await applyDreamChange(transaction, dream, {
        hidden: true,
        autoHiddenAt: now,
      });
    }
  });
}
