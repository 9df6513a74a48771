import type {AccountExport} from '@moonwake/contracts/accountExport';
import {eq, getTableColumns, or} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {runTransaction} from '../../db/transaction';
import {purchases} from '../../db/tables/billing';
import {dreams} from '../../db/tables/dreams';
import {analyses, mediaItems, usageMonths} from '../../db/tables/generation';
import {notificationSettings} from '../../db/tables/push';
import {blocks, friendships, reactions, reports} from '../../db/tables/social';
import {transcriptions, uploads} from '../../db/tables/uploads';
import type {UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {listPasskeys} from '../passkeys/passkeys';
import {serializeUser} from '../users/users';

/** Increases when a property is removed or changes its meaning. */
const FORMAT_VERSION = 1;

type SectionQuery = (
  transaction: Transaction,
  userId: string,
) => Promise<object[]>;

/** Each key is the name of a table in camelCase. */
const SECTION_QUERIES: Record<string, SectionQuery> = {
  dreams: (transaction, userId) =>
    transaction
      .select()
      .from(dreams)
      .where(eq(dreams.userId, userId))
      .orderBy(dreams.dreamDate, dreams.createdAt),
  uploads: (transaction, userId) =>
    transaction.select().from(uploads).where(eq(uploads.userId, userId)),
  transcriptions: (transaction, userId) =>
    transaction
      .select(getTableColumns(transcriptions))
      .from(transcriptions)
      .innerJoin(uploads, eq(uploads.storageKey, transcriptions.audioKey))
      .where(eq(uploads.userId, userId)),
  mediaItems: (transaction, userId) =>
    transaction.select().from(mediaItems).where(eq(mediaItems.userId, userId)),
  analyses: (transaction, userId) =>
    transaction.select().from(analyses).where(eq(analyses.userId, userId)),
  usageMonths: (transaction, userId) =>
    transaction
      .select()
      .from(usageMonths)
      .where(eq(usageMonths.userId, userId)),
  friendships: (transaction, userId) =>
    transaction
      .select()
      .from(friendships)
      .where(
        or(
          eq(friendships.requesterId, userId),
          eq(friendships.addresseeId, userId),
        ),
      ),
  blocks: (transaction, userId) =>
    transaction.select().from(blocks).where(eq(blocks.blockerId, userId)),
  reactions: (transaction, userId) =>
    transaction.select().from(reactions).where(eq(reactions.userId, userId)),
  reports: (transaction, userId) =>
    transaction
      .select({
        id: reports.id,
        dreamId: reports.dreamId,
        reason: reports.reason,
        status: reports.status,
        createdAt: reports.createdAt,
      })
      .from(reports)
      .where(eq(reports.reporterId, userId)),
  // The ids are omitted because Google's are purchase tokens.
  purchases: (transaction, userId) =>
    transaction
      .select({
        platform: purchases.platform,
        planId: purchases.planId,
        purchasedAt: purchases.purchasedAt,
        expiresAt: purchases.expiresAt,
      })
      .from(purchases)
      .where(eq(purchases.userId, userId)),
  notificationSettings: (transaction, userId) =>
    transaction
      .select()
      .from(notificationSettings)
      .where(eq(notificationSettings.userId, userId)),
  passkeys: listPasskeys,
};

/** Reads every section from one snapshot of the database. */
export function exportAccount(
  {database, getCurrentTime}: Dependencies,
  user: UserRow,
): Promise<AccountExport> {
  const now = getCurrentTime();
  return runTransaction(
    database,
    async transaction => {
      const accountExport: AccountExport = {
        formatVersion: FORMAT_VERSION,
        exportedAt: now.toISOString(),
        user: serializeUser(user, now),
      };
      for (const [name, selectRows] of Object.entries(SECTION_QUERIES)) {
        accountExport[name] = await selectRows(transaction, user.id);
      }
      return accountExport;
    },
    {isolationLevel: 'repeatable read', accessMode: 'read only'},
  );
}
