// The conditions that decide who may read a dream other than through its
// owner's journal. Constants are SQL literals, because the generic plan of a
// prepared statement cannot match a parameter to a partial index.
import {sql, type SQL} from 'drizzle-orm';

import {
  isFriendshipBetween,
  isUserVisible,
  type ViewerId,
} from '../friends/relationships';

/** The part of `isPostVisible` that can differ between a friend's dreams. It grants nothing alone. */
export function isPostCandidate(viewerId: ViewerId): SQL {
  return sql`(
    dreams.visibility <> 'private'
    and not dreams.hidden
    and dreams.id not in (select dream_id from reports where reporter_id = ${viewerId})
  )`;
}

/**
 * Decides feeds, posts, reactions, reports and files. It is a condition on
 * `dreams` joined to its author in `users`.
 */
export function isPostVisible(viewerId: ViewerId): SQL {
  return sql`(
    ${isPostCandidate(viewerId)}
    and ${isUserVisible(viewerId)}
    and (
      dreams.visibility = 'public'
      or dreams.user_id = ${viewerId}
      or exists (
        select from friendships
        where friendships.status = 'accepted'
          and ${isFriendshipBetween(viewerId, sql`dreams.user_id`)}
      )
    )
  )`;
}

/** A subquery: the open reports of accounts that are not deleted. */
export function selectOpenReports(): SQL {
  return sql`(
    select reports.* from reports
    join users reporter on reporter.id = reports.reporter_id
    where reports.status = 'open' and reporter.deleted_at is null
  )`;
}

/**
 * What a moderator may read in addition, on the same tables as `isPostVisible`.
 * An auto-hidden post stays under review after its reporters delete their accounts.
 */
export function isPostUnderReview(moderatorId: string): SQL {
  return sql`(
    dreams.visibility <> 'private'
    and users.deleted_at is null
    and dreams.user_id <> ${moderatorId}
    and dreams.id in (
      select report.dream_id from ${selectOpenReports()} report
      union all
      select dream.id from dreams dream where dream.auto_hidden_at is not null
    )
  )`;
}
