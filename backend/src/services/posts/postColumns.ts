import {MAX_EXCERPT_LENGTH} from '@moonwake/contracts/posts';
import {sql} from 'drizzle-orm';

import {dreams} from '../../db/tables/dreams';
import {users} from '../../db/tables/users';
import {selectDreamMedia} from '../media/selectDreamMedia';

export const VIEWER_ID = sql.placeholder('viewerId');

/** Yields a Post from `dreams` joined to `users`. Execute the query with a `viewerId`. */
export const POST_COLUMNS = {
  id: dreams.id,
  title: dreams.title,
  excerpt: sql<string>`substr(dreams.body, 1, ${MAX_EXCERPT_LENGTH})`,
  themes: dreams.themes,
  media: selectDreamMedia({isReadyOnly: true}),
  author: {id: users.id, displayName: users.displayName},
  reactionCount: sql<number>`(
    select count(*)::integer from reactions where reactions.dream_id = dreams.id
  )`,
  hasReacted: sql<boolean>`exists (
    select from reactions where reactions.dream_id = dreams.id and reactions.user_id = ${VIEWER_ID}
  )`,
  publishedAt: sql<string>`to_char(dreams.published_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
};
