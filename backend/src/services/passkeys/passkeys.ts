import type {Passkey} from '@moonwake/contracts/passkeys';
import {and, eq} from 'drizzle-orm';

import type {QueryExecutor} from '../../db/database';
import {passkeys, type PasskeyRow} from '../../db/tables/passkeys';

export function serializePasskey({
  id,
  createdAt,
  lastUsedAt,
}: PasskeyRow): Passkey {
  return {
    id,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

export async function listPasskeys(
  executor: QueryExecutor,
  userId: string,
): Promise<Passkey[]> {
  const rows = await executor
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt);
  return rows.map(serializePasskey);
}

export async function deletePasskey(
  executor: QueryExecutor,
  userId: string,
  passkeyId: string,
): Promise<void> {
  await executor
    .delete(passkeys)
    .where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, userId)));
}
