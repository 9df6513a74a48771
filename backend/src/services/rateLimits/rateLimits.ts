import {getTableName, lt} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';

import {ApiError} from '../../apiError';
import {rateLimits} from '../../db/tables/infrastructure';
import type {Dependencies} from '../../dependencies';
import {hashWithSecret} from '../auth/hashing';

/** Each key is also the configuration variable that holds the request count. */
const WINDOW_SECONDS = {
  RATE_LIMIT_CODES_PER_EMAIL: 15 * 60,
  RATE_LIMIT_SIGN_INS_PER_IP: 15 * 60,
  RATE_LIMIT_FRIEND_REQUESTS_PER_USER: 60 * 60,
  RATE_LIMIT_GENERATIONS_PER_USER: 60 * 60,
  RATE_LIMIT_UPLOADS_PER_USER: 60 * 60,
  RATE_LIMIT_TRANSCRIPTIONS_PER_USER: 60 * 60,
  RATE_LIMIT_RECEIPTS_PER_USER: 60 * 60,
};

/** Counts one request by `subject` and throws `rate_limited` past the limit. */
export async function consumeRateLimit(
  {config, database}: Dependencies,
  name: keyof typeof WINDOW_SECONDS,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: config[name],
    duration: WINDOW_SECONDS[name],
  });
  try {
    await limiter.consume(hashWithSecret(config, subject));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ApiError(
        'rate_limited',
        `Exceeded ${name}=${config[name]} in ${WINDOW_SECONDS[name]} seconds`,
        {retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000))},
      );
    }
    throw error;
  }
}

export async function purgeExpiredRateLimits({
  database,
  getCurrentTime,
}: Dependencies): Promise<void> {
  await database
    .delete(rateLimits)
    .where(lt(rateLimits.expire, getCurrentTime().getTime()));
}
