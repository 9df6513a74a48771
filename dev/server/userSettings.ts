import {usageMonths} from '@moonwake/backend/db/tables/generation';
import {users} from '@moonwake/backend/db/tables/users';
import type {Dependencies} from '@moonwake/backend/dependencies';
import {getUtcMonth} from '@moonwake/backend/services/quotas/usage';
import {TIERS} from '@moonwake/contracts/user';
import {eq} from 'drizzle-orm';
import {z} from 'zod';

const countSchema = z.int32().min(0);

export const userSettingsSchema = z
  .object({
    tier: z.enum(TIERS),
    isModerator: z.boolean(),
    usage: z
      .object({
        images: countSchema,
        videos: countSchema,
        coach: countSchema,
        faces: countSchema,
      })
      .partial(),
  })
  .partial();

export async function applyUserSettings(
  {database, getCurrentTime}: Dependencies,
  userId: string,
  {tier, isModerator, usage}: z.infer<typeof userSettingsSchema>,
): Promise<void> {
  if (tier) {
    await database
      .update(users)
      .set({tier, tierExpiresAt: null})
      .where(eq(users.id, userId));
  }
  if (isModerator !== undefined) {
    await database.update(users).set({isModerator}).where(eq(users.id, userId));
  }
  if (usage) {
    const row = {userId, month: getUtcMonth(getCurrentTime()), ...usage};
    await database
      .insert(usageMonths)
      .values(row)
      .onConflictDoUpdate({
        target: [usageMonths.userId, usageMonths.month],
        set: row,
      });
  }
}
