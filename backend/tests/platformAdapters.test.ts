import {DEV_ENVIRONMENT} from '@moonwake/dev-server/devConfig';
import {expect, it} from 'vitest';

import {parseConfig} from '../src/config';
import {createPlatformAdapters} from '../src/platformAdapters';
import {createFakeReceipt, submitReceipt} from './support/billing';
import {createTestUser} from './support/factories';
import {
  createErrorMatcher,
  sendRequest,
  server,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});

const UNAVAILABLE = createErrorMatcher(503, 'capability_unavailable');

function installProductionAdapters(environment = {}) {
  Object.assign(
    server.dependencies,
    createPlatformAdapters(parseConfig(DEV_ENVIRONMENT, environment)),
  );
}

async function submitFakeReceipt(platform: string) {
  const user = await createTestUser();
  return submitReceipt(user, platform, createFakeReceipt(user));
}

it('refuses a fake receipt in production', async () => {
  installProductionAdapters({
    APPLE_APP_ID: '1234',
    BUNDLE_ID: 'com.example.moonwake',
  });

  expect(await submitFakeReceipt('ios')).toMatchObject(
    createErrorMatcher(400, 'receipt_invalid'),
  );
});

it.each(['ios', 'android'])(
  'returns 503 for unconfigured billing on %s',
  async platform => {
    installProductionAdapters();

    expect(await submitFakeReceipt(platform)).toMatchObject(UNAVAILABLE);
  },
);

it('returns 503 for passkeys without a domain', async () => {
  installProductionAdapters();

  expect(
    await sendRequest(null, 'POST', '/auth/passkey/assert/options'),
  ).toMatchObject(UNAVAILABLE);
});

it.each([
  ['BUNDLE_ID', {APPLE_APP_ID: '1234'}],
  ['BUNDLE_ID', {PASSKEY_DOMAIN: 'moonwake.test'}],
  ['APNS_KEY_FILE', {APNS_KEY_FILE: 'missing.p8'}],
  ['FCM_SERVICE_ACCOUNT_FILE', {FCM_SERVICE_ACCOUNT_FILE: 'package.json'}],
  [
    'ANDROID_CERTIFICATE_FINGERPRINTS',
    {ANDROID_CERTIFICATE_FINGERPRINTS: 'AB:CD'},
  ],
])('names %s when the configuration is %j', (name, environment) => {
  expect(() => installProductionAdapters(environment)).toThrow(name);
});
