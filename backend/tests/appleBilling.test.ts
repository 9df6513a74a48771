import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, it} from 'vitest';

import {createAppleVerifier} from '../src/adapters/receiptVerifier/appleVerifier';
import {createAppleChain} from './support/appleCertificates';
import {getTier, submitReceipt} from './support/billing';
import {createTestUser, runDevJob} from './support/factories';
import {
  createErrorMatcher,
  sendRequest,
  server,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});

const BUNDLE_ID = 'com.example.moonwake';
const APP_ID = 1234;
const RECEIPT_INVALID = createErrorMatcher(400, 'receipt_invalid');
const REFUND = {
  revocationDate: Date.parse('2026-03-05'),
  signedDate: Date.parse('2026-03-05'),
};
const chain = createAppleChain();

let user;
let transaction;

function installVerifier({canAcceptTestPurchases}) {
  const ios = createAppleVerifier({
    rootCertificate: chain.rootCertificate,
    bundleId: BUNDLE_ID,
    appId: APP_ID,
    canAcceptTestPurchases,
  });
  server.dependencies.receiptVerifiers = {ios, android: null};
}

function createPeriod(startDate: string, endDate: string) {
  return {
    transactionId: randomUUID(),
    purchaseDate: Date.parse(startDate),
    signedDate: Date.parse(startDate),
    expiresDate: Date.parse(endDate),
  };
}

beforeEach(async () => {
  setServerTime('2026-03-10');
  installVerifier({canAcceptTestPurchases: false});
  user = await createTestUser();
  transaction = {
    ...createPeriod('2026-03-01', '2026-04-01'),
    originalTransactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    environment: 'Production',
    productId: 'premium_monthly',
    appAccountToken: user.id.toUpperCase(),
  };
});

async function submitTransaction(fields = {}, sender = user) {
  return submitReceipt(
    sender,
    'ios',
    await chain.signPayload({...transaction, ...fields}),
  );
}

async function sendNotification(data, signer = chain) {
  const signedPayload = await signer.signPayload({
    signedDate: transaction.signedDate,
    data,
  });
  return sendRequest(null, 'POST', '/billing/apple/notifications', {
    signedPayload,
  });
}

async function notifyTransaction(fields = {}, renewalInfo = {}) {
  const response = await sendNotification({
    appAppleId: APP_ID,
    signedTransactionInfo: await chain.signPayload({...transaction, ...fields}),
    signedRenewalInfo: await chain.signPayload({
      signedDate: transaction.signedDate,
      ...renewalInfo,
    }),
  });
  expect(response.status).toBe(204);
}

describe('verification', () => {
  it('sets the tier and its expiry', async () => {
    expect((await submitTransaction()).body).toMatchObject({
      tier: 'premium',
      tierExpiresAt: '2026-04-01T00:00:00.000Z',
    });
  });

  it('gives concurrent repetitions the same result', async () => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => submitTransaction()),
    );

    expect(responses.map(({body}) => body.tier)).toEqual(
      Array(3).fill('premium'),
    );
  });

  it.each([
    {bundleId: 'com.example.other'},
    {productId: 'unknown'},
    {environment: 'Sandbox'},
    {environment: 'Xcode'},
  ])('refuses %j', async fields => {
    expect(await submitTransaction(fields)).toMatchObject(RECEIPT_INVALID);
  });

  it('accepts the sandbox when test purchases are enabled', async () => {
    installVerifier({canAcceptTestPurchases: true});

    expect((await submitTransaction({environment: 'Sandbox'})).body.tier).toBe(
      'premium',
    );
  });

  it('refuses a chain from another root with the same name', async () => {
    const receipt = await createAppleChain().signPayload(transaction);

    expect(await submitReceipt(user, 'ios', receipt)).toMatchObject(
      RECEIPT_INVALID,
    );
  });
});

describe('ownership', () => {
  it("refuses another account's purchase that the server has not seen", async () => {
    expect(await submitTransaction({}, await createTestUser())).toMatchObject(
      createErrorMatcher(409, 'purchase_in_use'),
    );
  });

  it('gives a purchase without an account token to one of two concurrent claimants', async () => {
    const claimants = [user, await createTestUser()];

    await Promise.all(
      claimants.map(claimant =>
        submitTransaction({appAccountToken: undefined}, claimant),
      ),
    );

    expect((await Promise.all(claimants.map(getTier))).sort()).toEqual([
      'free',
      'premium',
    ]);
  });

  it('renews for the account that restored from a deleted one', async () => {
    const newUser = await createTestUser();
    await submitTransaction();
    await sendRequest(user, 'DELETE', '/me');
    await submitTransaction({}, newUser);
    setServerTime('2026-04-02');

    await notifyTransaction(createPeriod('2026-04-01', '2026-05-01'));

    expect(await getTier(newUser)).toBe('premium');
  });

  it('ends the tier when another account upgrades the same subscription', async () => {
    const otherUser = await createTestUser();
    await submitTransaction();

    await notifyTransaction({
      ...createPeriod('2026-03-09', '2026-04-09'),
      productId: 'ultra_monthly',
      appAccountToken: otherUser.id,
    });

    expect([await getTier(user), await getTier(otherUser)]).toEqual([
      'free',
      'ultra',
    ]);
  });
});

describe('lifecycle', () => {
  it('ends the tier at the instant of expiry', async () => {
    await submitTransaction();

    setServerTime('2026-04-01');

    expect(await getTier(user)).toBe('free');
  });

  it('grants a purchase that only a notification reported', async () => {
    await notifyTransaction();

    expect(await getTier(user)).toBe('premium');
  });

  it('does not let an old receipt shorten a renewed subscription', async () => {
    await notifyTransaction(createPeriod('2026-04-01', '2026-05-01'));

    expect((await submitTransaction()).body.tierExpiresAt).toBe(
      '2026-05-01T00:00:00.000Z',
    );
  });

  it('keeps a grace period when the app sends the receipt again', async () => {
    setServerTime('2026-04-03');
    await notifyTransaction(
      {},
      {gracePeriodExpiresDate: Date.parse('2026-04-17')},
    );

    const {body} = await submitTransaction({
      signedDate: Date.parse('2026-04-03'),
    });

    expect(body).toMatchObject({
      tier: 'premium',
      tierExpiresAt: '2026-04-17T00:00:00.000Z',
    });
  });

  it('ends the tier on a refund', async () => {
    await submitTransaction();

    await notifyTransaction(REFUND);

    expect(await getTier(user)).toBe('free');
  });

  it('does not let an old receipt undo a refund', async () => {
    await notifyTransaction(REFUND);

    expect((await submitTransaction()).body.tier).toBe('free');
  });

  it('keeps a refund after the account is purged', async () => {
    await notifyTransaction(REFUND);
    await sendRequest(user, 'DELETE', '/me');
    await runDevJob('purge-deleted-data');

    expect(
      (await submitTransaction({}, await createTestUser())).body.tier,
    ).toBe('free');
  });

  it('restores the tier when a refund is reversed', async () => {
    await notifyTransaction(REFUND);

    await notifyTransaction({signedDate: Date.parse('2026-03-06')});

    expect(await getTier(user)).toBe('premium');
  });

  it('keeps the current period when an earlier one is refunded', async () => {
    setServerTime('2026-04-10');
    await notifyTransaction(createPeriod('2026-04-01', '2026-05-01'));

    await notifyTransaction({...REFUND, signedDate: Date.parse('2026-04-10')});

    expect(await getTier(user)).toBe('premium');
  });

  it('does not return to an annual plan that an upgrade replaced', async () => {
    const annualPlan = {
      productId: 'premium_annual',
      expiresDate: Date.parse('2027-03-01'),
    };
    await submitTransaction({
      ...createPeriod('2026-03-09', '2026-04-09'),
      productId: 'ultra_monthly',
    });
    setServerTime('2026-04-10');

    expect((await submitTransaction(annualPlan)).body.tier).toBe('free');
  });

  it('falls back to a separate subscription of a lower tier', async () => {
    await submitTransaction({productId: 'ultra_monthly'});
    await submitTransaction({
      ...createPeriod('2026-03-02', '2027-03-02'),
      originalTransactionId: randomUUID(),
    });
    expect(await getTier(user)).toBe('ultra');
    setServerTime('2026-04-02');

    await runDevJob('refresh-subscriptions');

    expect(await getTier(user)).toBe('premium');
  });

  it('accepts a notification without a transaction', async () => {
    expect((await sendNotification(undefined)).status).toBe(204);
  });

  it('refuses a notification from another root', async () => {
    expect(await sendNotification({}, createAppleChain())).toMatchObject(
      RECEIPT_INVALID,
    );
  });
});
