import {lte} from 'drizzle-orm';

import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {updateUserTier} from './entitlements';
import {pollPlayPurchases} from './playPurchases';

export async function refreshSubscriptions(
  dependencies: Dependencies,
): Promise<void> {
  const {database, getCurrentTime} = dependencies;
  await pollPlayPurchases(dependencies);

  // A user whose tier has expired can still have a purchase of a lower tier.
  const expiredUsers = await database
    .select({id: users.id})
    .from(users)
    .where(lte(users.tierExpiresAt, getCurrentTime()));
  for (const {id} of expiredUsers) {
    await updateUserTier(dependencies, id);
  }
}
