import {sql, type Placeholder, type SQL, type SQLWrapper} from 'drizzle-orm';

import {withAdvisoryLock} from '../../db/advisoryLock';
import type {Database, Transaction} from '../../db/database';

/** A placeholder in a prepared statement, otherwise the id itself. */
export type ViewerId = string | Placeholder;

/** A condition on `friendships` that matches either direction through `friendships_pair_unique`. */
export function isFriendshipBetween(
  viewerId: ViewerId,
  otherUserId: string | SQLWrapper,
): SQL {
  const pair = sql`${viewerId}::uuid, ${otherUserId}::uuid`;
  return sql`(
    least(requester_id, addressee_id) = least(${pair})
    and greatest(requester_id, addressee_id) = greatest(${pair})
  )`;
}

/** A subquery: the viewer's accepted friends. */
export function selectFriendIds(viewerId: ViewerId): SQL {
  return sql`(
    select addressee_id from friendships where requester_id = ${viewerId} and status = 'accepted'
    union all
    select requester_id from friendships where addressee_id = ${viewerId} and status = 'accepted'
  )`;
}

/** A condition on `users`: the account is not deleted, and there is no block in either direction. */
export function isUserVisible(viewerId: ViewerId): SQL {
  return sql`(
    users.deleted_at is null
    and users.id not in (
      select blocked_id from blocks where blocker_id = ${viewerId}
      union all
      select blocker_id from blocks where blocked_id = ${viewerId}
    )
  )`;
}

/** Serialises the friend requests and blocks between two users. */
export function withUserPairLock<Result>(
  database: Database,
  userIds: [string, string],
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const lockName = [...userIds].sort().join();
  return withAdvisoryLock(database, lockName, callback);
}
