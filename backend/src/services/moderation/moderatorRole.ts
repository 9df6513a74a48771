import {eq} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import {users, type UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';

export function assertModerator(user: UserRow): void {
  if (!user.isModerator) {
    throw new ApiError('forbidden', `User id=${user.id} is not a moderator`);
  }
}

export async function setModeratorFlag(
  {database}: Dependencies,
  userId: string,
  isModerator: boolean,
): Promise<void> {
  await database.update(users).set({isModerator}).where(eq(users.id, userId));
}
