import type {Dependencies} from '../../dependencies';
import {purgeExpiredSessions} from '../auth/sessions';
import {purgeExpiredSignInCodes} from '../auth/signInCodes';
import {purgeExpiredRateLimits} from '../rateLimits/rateLimits';
import {purgeUnreferencedUploads} from '../uploads/purgeUploads';

export async function purgeDeletedData(
  dependencies: Dependencies,
): Promise<void> {
  await purgeExpiredSignInCodes(dependencies);
  await purgeExpiredSessions(dependencies);
  await purgeExpiredRateLimits(dependencies);
  await purgeUnreferencedUploads(dependencies);
}
