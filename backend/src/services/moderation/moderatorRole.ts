import {and, eq, isNull} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import {users, type UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';

export function assertModerator(user: UserRow): void {
  if (!user.isModerator) {
    throw new ApiError('forbidden', `User id=${user.id} is not a moderator`);
  }
}

/** Resolves to false if no account has `email`. */
export async function setModeratorFlag(
  {database}: Dependencies,
  email: string,
  isModerator: boolean,
): Promise<boolean> {
  const {rowCount} = await database
    .update(users)
    .set({isModerator})
    .where(and(eq(users.email, email), isNull(users.deletedAt)));
  return rowCount === 1;
}
