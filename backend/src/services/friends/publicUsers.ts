import type {PublicUser} from '@moonwake/contracts/friends';
import {foldText} from '@moonwake/contracts/text';
import {and, eq, like, ne, notLike, sql, type SQL} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import type {QueryExecutor} from '../../db/database';
import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {isUserVisible} from './relationships';

const MAX_RESULT_COUNT = 30;
/** The trigram index cannot narrow a search for text that lacks this. */
const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;

export const PUBLIC_USER_COLUMNS = {
  id: users.id,
  displayName: users.displayName,
  country: users.country,
};

/** Throws `not_found` unless the user exists and matches `condition`. */
export async function getPublicUser(
  executor: QueryExecutor,
  userId: string,
  condition: SQL,
): Promise<PublicUser> {
  const [user] = await executor
    .select(PUBLIC_USER_COLUMNS)
    .from(users)
    .where(and(eq(users.id, userId), condition));
  if (!user) {
    throw new ApiError('not_found', `User id=${userId} was not found`);
  }
  return user;
}

/** Returns the names that start with `query`, then those that contain it. */
export async function searchUsers(
  {database}: Dependencies,
  viewerId: string,
  query: string,
): Promise<PublicUser[]> {
  const escapedQuery = foldText(query).replace(/[\\%_]/g, '\\$&');
  if (escapedQuery === '') {
    return [];
  }
  const isCandidate = and(ne(users.id, viewerId), isUserVisible(viewerId));
  const prefixIndexKey = sql`${users.searchName} collate "C"`;

  // Not prepared: the planner needs the pattern to choose an index.
  const prefixMatches = await database
    .select(PUBLIC_USER_COLUMNS)
    .from(users)
    .where(and(isCandidate, like(prefixIndexKey, `${escapedQuery}%`)))
    .orderBy(prefixIndexKey)
    .limit(MAX_RESULT_COUNT);
  const remainingCount = MAX_RESULT_COUNT - prefixMatches.length;
  if (remainingCount === 0 || !TRIGRAM_PATTERN.test(escapedQuery)) {
    return prefixMatches;
  }

  const substringMatches = await database
    .select(PUBLIC_USER_COLUMNS)
    .from(users)
    .where(
      and(
        isCandidate,
        like(users.searchName, `%${escapedQuery}%`),
        notLike(users.searchName, `${escapedQuery}%`),
      ),
    )
    .limit(remainingCount);
  return [...prefixMatches, ...substringMatches];
}
