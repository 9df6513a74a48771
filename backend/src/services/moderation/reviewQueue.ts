import type {
  ModerationDecision,
  ReportedPost,
} from '@moonwake/contracts/moderation';
import {and, desc, eq, sql} from 'drizzle-orm';

import {dreams} from '../../db/tables/dreams';
import {reports} from '../../db/tables/social';
import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {applyDreamChange} from '../dreams/dreamChanges';
import {isPostUnderReview, selectOpenReports} from '../posts/postAccess';
import {POST_COLUMNS} from '../posts/postColumns';
import {createPostNotFoundError} from '../posts/posts';
import {withAuthorLock} from './authorLock';

const MAX_LISTED_POST_COUNT = 100;

/** Returns the head of the queue: hidden posts first, then the oldest. Reporters stay anonymous. */
export function listReportedPosts(
  {database}: Dependencies,
  moderatorId: string,
): Promise<ReportedPost[]> {
  return database
    .select({
      ...POST_COLUMNS,
      body: dreams.body,
      hidden: dreams.hidden,
      reasons: sql<string[]>`array(
        select report.reason from ${selectOpenReports()} report
        where report.dream_id = dreams.id order by report.created_at
      )`,
    })
    .from(dreams)
    .innerJoin(users, eq(users.id, dreams.userId))
    .where(isPostUnderReview(moderatorId))
    .orderBy(desc(dreams.hidden), dreams.publishedAt)
    .limit(MAX_LISTED_POST_COUNT)
    .execute({viewerId: moderatorId});
}

/** Closes the post's open reports, and hides or restores it. */
export function resolveReports(
  {database}: Dependencies,
  moderatorId: string,
  postId: string,
  decision: ModerationDecision,
): Promise<void> {
  return withAuthorLock(database, postId, async (transaction, dream) => {
    const [post] = await transaction
      .select({id: dreams.id})
      .from(dreams)
      .innerJoin(users, eq(users.id, dreams.userId))
      .where(and(eq(dreams.id, postId), isPostUnderReview(moderatorId)));
    if (!post) {
      throw createPostNotFoundError(postId);
    }
    await transaction
      .update(reports)
      .set({status: decision})
      .where(and(eq(reports.dreamId, postId), eq(reports.status, 'open')));
    await applyDreamChange(transaction, dream, {
      hidden: decision === 'upheld',
      autoHiddenAt: null,
    });
  });
}
