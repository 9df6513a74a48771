import {ApiError, requireCapability} from '../../apiError';
import type {Dependencies} from '../../dependencies';

/** Throws `safety_refused`, or `capability_unavailable` if the checker fails. */
export async function assertTextAllowed(
  {safetyChecker, logger}: Dependencies,
  text: string,
): Promise<void> {
  const isAllowed = await requireCapability(safetyChecker, 'safety')
    .isTextAllowed(text)
    .catch((error: unknown) => {
      logger.warn({err: error}, 'Safety check failed');
      throw new ApiError(
        'capability_unavailable',
        'The safety check returned no verdict',
      );
    });
  if (!isAllowed) {
    throw new ApiError('safety_refused', 'The safety check refused the text');
  }
}
