import {foldText} from '@moonwake/contracts/text';
import type {Tier, UpdateUserRequest, User} from '@moonwake/contracts/user';
import {eq} from 'drizzle-orm';

import {getOnlyRow} from '../../db/queries';
import {users, type UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';

/** A paid tier is free from the instant that it expires. */
export function getEffectiveTier(
  {tier, tierExpiresAt}: UserRow,
  now: Date,
): Tier {
  return tierExpiresAt !== null && tierExpiresAt <= now ? 'free' : tier;
}

export function serializeUser(user: UserRow, now: Date): User {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    country: user.country,
    tier: getEffectiveTier(user, now),
    tierExpiresAt: user.tierExpiresAt?.toISOString() ?? null,
    facePhotoKey: user.facePhotoKey,
    faceConsentAt: user.faceConsentAt?.toISOString() ?? null,
    isModerator: user.isModerator,
    termsAcceptedAt: user.termsAcceptedAt.toISOString(),
    createdAt: user.createdAt.toISOString(),
  };
}

export async function getUser(
  {database}: Dependencies,
  userId: string,
): Promise<UserRow> {
  return database
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .then(getOnlyRow);
}

export async function findUserByEmail(
  {database}: Dependencies,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(eq(users.email, email));
  return user;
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
    .set({
      ...changes,
      searchName: changes.displayName && foldText(changes.displayName),
    })
    .where(eq(users.id, user.id))
    .returning()
    .then(getOnlyRow);
}
