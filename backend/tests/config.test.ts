import {DEV_ENVIRONMENT} from '@moonwake/dev-server/devConfig';
import {expect, it} from 'vitest';

import {parseConfig} from '../src/config';

it.each([
  ['DATABASE_URL', undefined],
  ['HASH_SECRET', 'short'],
  ['TRANSCRIPTION_URL', 'localhost:8080'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['STORAGE_DIRECTORY', undefined],
  ['S3_BUCKET_URL', 'https://storage.example.com/bucket-without-keys'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseConfig({...DEV_ENVIRONMENT, [name]: value})).toThrow(name);
});

it('treats an empty variable as unset', () => {
  expect(parseConfig(DEV_ENVIRONMENT, {PORT: ''}).PORT).toBe(3000);
});
