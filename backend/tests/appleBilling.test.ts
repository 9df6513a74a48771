import {describe, expect, it} from 'vitest';

import {createAppleChain} from './support/appleCertificates';
import {
  createPeriod,
  installVerifier,
  notifyTransaction,
  RECEIPT_INVALID,
  setUpAppleStore,
  submitTransaction,
  transaction,
  user,
} from './support/appleStore';
import {getTier, submitReceipt} from './support/billing';
import {createTestUser} from './support/factories';
import {
  createErrorMatcher,
  sendRequest,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});
setUpAppleStore();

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
