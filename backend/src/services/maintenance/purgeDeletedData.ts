import type {Dependencies} from '../../dependencies';
import {purgeDeletedAccounts} from '../account/accountDeletion';
import {purgeExpiredSessions} from '../auth/sessions';
import {purgeExpiredSignInCodes} from '../auth/signInCodes';
import {purgeOwnerlessPurchases} from '../billing/entitlements';
import {purgeExpiredChallenges} from '../passkeys/challenges';
import {purgeExpiredRateLimits} from '../rateLimits/rateLimits';
import {purgeUnreferencedUploads} from '../uploads/purgeUploads';

export async function purgeDeletedData(
  dependencies: Dependencies,
): Promise<void> {
  await purgeDeletedAccounts(dependencies);
  await purgeOwnerlessPurchases(dependencies);
  await purgeExpiredChallenges(dependencies);
  await purgeExpiredSignInCodes(dependencies);
  await purgeExpiredSessions(dependencies);
  await purgeExpiredRateLimits(dependencies);
  await purgeUnreferencedUploads(dependencies);
}
