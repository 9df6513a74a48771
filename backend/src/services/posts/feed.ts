import {
  FEED_PAGE_SIZE,
  type FeedPage,
  type FeedQuery,
  type FeedScope,
  type Post,
} from '@moonwake/contracts/posts';
import {and, desc, eq, sql, type SQL} from 'drizzle-orm';

import {definePreparedQuery} from '../../db/queries';
import {dreams} from '../../db/tables/dreams';
import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {isUserVisible, selectFriendIds} from '../friends/relationships';
import {isPostCandidate, isPostVisible} from './postAccess';
import {POST_COLUMNS, VIEWER_ID} from './postColumns';

type CursorParameters = {cursorTime: string; cursorId: string};

type PreparedFeedQuery = {
  execute: (
    parameters: CursorParameters & {viewerId: string},
  ) => Promise<Post[]>;
};

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/**
 * The extra row shows whether there is a next page. It is a literal, because
 * with a parameter as its limit PostgreSQL plans the statement on every call.
 */
const ROW_LIMIT = sql.raw(String(FEED_PAGE_SIZE + 1));

const IS_AFTER_CURSOR = sql`(dreams.published_at, dreams.id) <
  (${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`;

function selectWorldPosts(): SQL {
  return sql`(
    select dreams.id from dreams join users on users.id = dreams.user_id
    where dreams.visibility = 'public' and ${IS_AFTER_CURSOR} and ${isPostVisible(VIEWER_ID)}
    order by dreams.published_at desc, dreams.id desc limit ${ROW_LIMIT}
  )`;
}

/** `authors` is a subquery with a `user_id` column. */
function selectNewestPosts(authors: SQL, limitPerAuthor: SQL): SQL {
  return sql`(
    select post.id, author.user_id from ${authors} author, lateral (
      select dreams.id, dreams.published_at from dreams
      where dreams.user_id = author.user_id and ${IS_AFTER_CURSOR} and ${isPostCandidate(VIEWER_ID)}
      order by dreams.published_at desc, dreams.id desc limit ${limitPerAuthor}
    ) post
    order by post.published_at desc, post.id desc limit ${ROW_LIMIT}
  )`;
}

// Only the friends who posted most recently can be on the page, so the others
// cost one index entry each, however many posts they have.
function selectFriendsPosts(): SQL {
  const friends = sql`(
    select users.id as user_id from users
    where users.id = any(array${selectFriendIds(VIEWER_ID)}) and ${isUserVisible(VIEWER_ID)}
  )`;
  const mostRecentAuthors = selectNewestPosts(friends, sql`1`);
  return selectNewestPosts(mostRecentAuthors, ROW_LIMIT);
}

const getFeedQueries = definePreparedQuery(database => {
  const prepareQuery = (scope: FeedScope, page: SQL): PreparedFeedQuery =>
    database
      .select(POST_COLUMNS)
      .from(dreams)
      .innerJoin(users, eq(users.id, dreams.userId))
      .where(
        and(
          sql`dreams.id = any(array(select page.id from ${page} page))`,
          isPostVisible(VIEWER_ID),
        ),
      )
      .orderBy(desc(dreams.publishedAt), desc(dreams.id))
      .prepare(`select_${scope}_feed`);
  return {
    world: prepareQuery('world', selectWorldPosts()),
    friends: prepareQuery('friends', selectFriendsPosts()),
  };
});

function formatCursor({publishedAt, id}: Post): string {
  return `${Date.parse(publishedAt)}_${id}`;
}

function parseCursor(cursor = ''): CursorParameters {
  const [timeMs, cursorId = NIL_UUID] = cursor.split('_');
  return {
    cursorTime: timeMs ? new Date(Number(timeMs)).toISOString() : 'infinity',
    cursorId,
  };
}

export async function getFeedPage(
  {database}: Dependencies,
  viewerId: string,
  {scope, cursor}: FeedQuery,
): Promise<FeedPage> {
  const posts = await getFeedQueries(database)[scope].execute({
    viewerId,
    ...parseCursor(cursor),
  });
  const items = posts.slice(0, FEED_PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = posts.length > FEED_PAGE_SIZE;
  return {
    items,
    nextCursor: lastItem && hasNextPage ? formatCursor(lastItem) : null,
  };
}
