import type {UpdateUserRequest, User} from '@moonwake/contracts/user';
import {eq} from 'drizzle-orm';

import {getOnlyRow} from '../../db/queries';
import {users, type UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';

export function serializeUser(user: UserRow, now: Date): User {
  const isTierExpired =
    user.tierExpiresAt !== null && user.tierExpiresAt <= now;
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    country: user.country,
    tier: isTierExpired ? 'free' : user.tier,
    tierExpiresAt: user.tierExpiresAt?.toISOString() ?? null,
    facePhotoKey: user.facePhotoKey,
    faceConsentAt: user.faceConsentAt?.toISOString() ?? null,
    isModerator: user.isModerator,
    termsAcceptedAt: user.termsAcceptedAt.toISOString(),
    createdAt: user.createdAt.toISOString(),
  };
}

export async function findOrCreateUser(
  {database}: Dependencies,
  email: string,
): Promise<UserRow> {
  // The no-op update makes RETURNING yield the existing row.
  return database
    .insert(users)
    .values({email})
    .onConflictDoUpdate({target: users.email, set: {email}})
    .returning()
    .then(getOnlyRow);
}

export async function updateUser(
  {database}: Dependencies,
  user: UserRow,
  changes: UpdateUserRequest,
): Promise<UserRow> {
  if (Object.keys(changes).length === 0) {
    return user;
  }
  return database
    .update(users)
    .set(changes)
    .where(eq(users.id, user.id))
    .returning()
    .then(getOnlyRow);
}
