import {createHmac} from 'node:crypto';

import type {Config} from '../../config';

/** For low-entropy values, which a plain hash would not protect. */
export function hashWithSecret(config: Config, value: string): string {
  return createHmac('sha256', config.HASH_SECRET).update(value).digest('hex');
}
