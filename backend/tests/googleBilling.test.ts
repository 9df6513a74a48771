import {randomUUID} from 'node:crypto';
import {beforeEach, expect, it} from 'vitest';

import {createGoogleVerifier} from '../src/adapters/receiptVerifier/googleVerifier';
import {getTier, submitReceipt} from './support/billing';
import {createTestUser, runDevJob} from './support/factories';
import {startGoogleServer} from './support/googleServer';
import {
  createErrorMatcher,
  server,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});

const API_PATH =
  '/androidpublisher/v3/applications/com.example.moonwake/purchases';
const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

let user;
let purchaseToken: string;
let subscription;
let failingMethod: string | null;

function handlePlayRequest({method, url}: Request) {
  if (method === failingMethod) {
    return new Response(null, {status: 503});
  }
  switch (`${method} ${new URL(url).pathname}`) {
    case `GET ${API_PATH}/subscriptionsv2/tokens/${purchaseToken}`:
      return Response.json(subscription);
    case `POST ${API_PATH}/subscriptions/ultra_monthly/tokens/${purchaseToken}:acknowledge`:
      subscription.acknowledgementState = ACKNOWLEDGED;
      return new Response(null, {status: 204});
    default:
      return new Response(null, {status: 404});
  }
}

function setSubscriptionState(state: string, expiryTime?: string) {
  subscription.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  subscription.lineItems = [{productId: 'ultra_monthly', expiryTime}];
}

function submitToken(sender = user) {
  return submitReceipt(sender, 'android', purchaseToken);
}

async function pollAt(time: string) {
  setServerTime(time);
  await runDevJob('refresh-subscriptions');
}

beforeEach(async () => {
  const {url, serviceAccount} = await startGoogleServer(
    'androidpublisher',
    handlePlayRequest,
  );
  const android = createGoogleVerifier({
    baseUrl: url,
    serviceAccount,
    packageName: 'com.example.moonwake',
    canAcceptTestPurchases: false,
  });
  server.dependencies.receiptVerifiers = {ios: null, android};
  setServerTime('2026-03-10');
  user = await createTestUser();
  purchaseToken = randomUUID();
  failingMethod = null;
  subscription = {
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: {obfuscatedExternalAccountId: user.id},
  };
  setSubscriptionState('ACTIVE', '2026-04-01');
});

it.each([
  ['ACTIVE', 'ultra'],
  ['IN_GRACE_PERIOD', 'ultra'],
  ['CANCELED', 'ultra'],
  ['PENDING', 'free'],
  ['ON_HOLD', 'free'],
  ['PAUSED', 'free'],
  ['EXPIRED', 'free'],
])('maps state=%s to tier=%s', async (state, expectedTier) => {
  setSubscriptionState(state, '2026-04-01');

  expect((await submitToken()).body.tier).toBe(expectedTier);
});

it('acknowledges a paid purchase', async () => {
  await submitToken();

  expect(subscription.acknowledgementState).toBe(ACKNOWLEDGED);
});

it('retries a failed acknowledgement in the next poll', async () => {
  failingMethod = 'POST';
  expect((await submitToken()).body.tier).toBe('ultra');
  failingMethod = null;

  await pollAt('2026-03-10T01:00Z');

  expect(subscription.acknowledgementState).toBe(ACKNOWLEDGED);
});

it('refuses a token that Google does not know', async () => {
  expect(await submitReceipt(user, 'android', 'unknown')).toMatchObject(
    createErrorMatcher(400, 'receipt_invalid'),
  );
});

it.each(['..', 'a/b', 'a\0', ''])(
  'refuses the malformed token %j',
  async token => {
    expect(await submitReceipt(user, 'android', token)).toMatchObject(
      createErrorMatcher(400, 'validation_failed'),
    );
  },
);

it('refuses a test purchase', async () => {
  subscription.testPurchase = {};

  expect(await submitToken()).toMatchObject(
    createErrorMatcher(400, 'receipt_invalid'),
  );
});

it("refuses another account's token", async () => {
  expect(await submitToken(await createTestUser())).toMatchObject(
    createErrorMatcher(409, 'purchase_in_use'),
  );
});

it('returns 503 while Google is unavailable', async () => {
  failingMethod = 'GET';

  expect(await submitToken()).toMatchObject(
    createErrorMatcher(503, 'capability_unavailable'),
  );
});

it('grants the plan in effect during a deferred downgrade', async () => {
  subscription.lineItems.unshift({productId: 'premium_monthly'});

  expect((await submitToken()).body.tier).toBe('ultra');
});

it('stops counting a purchase that another has replaced', async () => {
  await submitToken();
  subscription.linkedPurchaseToken = purchaseToken;
  subscription.lineItems[0].productId = 'premium_monthly';
  purchaseToken = randomUUID();

  expect((await submitToken()).body.tier).toBe('premium');
});

it('keeps a renewing plan until the poll after its expiry', async () => {
  subscription.lineItems[0].autoRenewingPlan = {autoRenewEnabled: true};
  await submitToken();

  setServerTime('2026-04-01T01:00Z');

  expect(await getTier(user)).toBe('ultra');
});

it('keeps the outgoing plan until the poll after a deferred change', async () => {
  subscription.lineItems.unshift({
    productId: 'premium_monthly',
    autoRenewingPlan: {autoRenewEnabled: true},
  });
  await submitToken();

  setServerTime('2026-04-01T01:00Z');

  expect(await getTier(user)).toBe('ultra');
});

it('finds a renewal by polling', async () => {
  setServerTime('2026-03-31T23:15Z');
  await submitToken();
  setSubscriptionState('ACTIVE', '2026-05-01');

  await pollAt('2026-04-01T00:15Z');

  expect(await getTier(user)).toBe('ultra');
});

it('finds a revocation in the daily poll', async () => {
  await submitToken();
  setSubscriptionState('EXPIRED', '2026-03-10');

  await pollAt('2026-03-11T00:15Z');

  expect(await getTier(user)).toBe('free');
});

it('grants a pending purchase once a poll finds it paid', async () => {
  setSubscriptionState('PENDING');
  await submitToken();
  setSubscriptionState('ACTIVE', '2026-04-10');

  await pollAt('2026-03-10T01:00Z');

  expect(await getTier(user)).toBe('ultra');
});

it('keeps the tier when a poll fails', async () => {
  await submitToken();
  failingMethod = 'GET';

  await pollAt('2026-03-12');

  expect(await getTier(user)).toBe('ultra');
});
