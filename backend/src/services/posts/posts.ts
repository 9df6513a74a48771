import type {PostDetail} from '@moonwake/contracts/posts';
import {and, eq} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import type {QueryExecutor} from '../../db/database';
import {dreams} from '../../db/tables/dreams';
import {users} from '../../db/tables/users';
import {isPostVisible} from './postAccess';
import {POST_COLUMNS} from './postColumns';

/** The same for a post that does not exist and one that the viewer may not read. */
export function createPostNotFoundError(postId: string): ApiError {
  return new ApiError('not_found', `Post id=${postId} was not found`);
}

export async function getVisiblePost(
  executor: QueryExecutor,
  viewerId: string,
  postId: string,
): Promise<PostDetail> {
  const [post] = await executor
    .select({...POST_COLUMNS, body: dreams.body})
    .from(dreams)
    .innerJoin(users, eq(users.id, dreams.userId))
    .where(and(eq(dreams.id, postId), isPostVisible(viewerId)))
    .execute({viewerId});
  if (!post) {
    throw createPostNotFoundError(postId);
  }
  return post;
}
