import type {ReactionState} from '@moonwake/contracts/posts';
import {and, eq} from 'drizzle-orm';

import {dreams} from '../../db/tables/dreams';
import {runTransaction} from '../../db/transaction';
import {reactions} from '../../db/tables/social';
import type {Dependencies} from '../../dependencies';
import {getVisiblePost} from './posts';

export function setReaction(
  {database, getCurrentTime}: Dependencies,
  userId: string,
  postId: string,
  hasReacted: boolean,
): Promise<ReactionState> {
  return runTransaction(database, async transaction => {
    // Without this lock, a concurrent deletion would fail the insert's foreign key.
    await transaction
      .select({id: dreams.id})
      .from(dreams)
      .where(eq(dreams.id, postId))
      .for('key share');
    await getVisiblePost(transaction, userId, postId);

    const isForPost = eq(reactions.dreamId, postId);
    if (hasReacted) {
      await transaction
        .insert(reactions)
        .values({dreamId: postId, userId, createdAt: getCurrentTime()})
        .onConflictDoNothing();
    } else {
      await transaction
        .delete(reactions)
        .where(and(isForPost, eq(reactions.userId, userId)));
    }
    return {
      hasReacted,
      reactionCount: await transaction.$count(reactions, isForPost),
    };
  });
}
