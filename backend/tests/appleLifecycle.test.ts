import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';

import {createAppleChain} from './support/appleCertificates';
import {
  createPeriod,
  notifyTransaction,
  RECEIPT_INVALID,
  sendNotification,
  setUpAppleStore,
  submitTransaction,
  user,
} from './support/appleStore';
import {getTier} from './support/billing';
import {createTestUser, runDevJob} from './support/factories';
import {
  sendRequest,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});
setUpAppleStore();

const REFUND = {
  revocationDate: Date.parse('2026-03-05'),
  signedDate: Date.parse('2026-03-05'),
};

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

it('keeps the paid tier when a downgrade is reported before its period', async () => {
  await submitTransaction({productId: 'ultra_monthly'});
  setServerTime('2026-03-31T12:00Z');

  await notifyTransaction(createPeriod('2026-04-01', '2026-05-01'));

  expect(await getTier(user)).toBe('ultra');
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

  expect((await submitTransaction({}, await createTestUser())).body.tier).toBe(
    'free',
  );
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
