import {randomUUID} from 'node:crypto';
import {beforeEach, expect} from 'vitest';

import {createAppleVerifier} from '../../src/adapters/receiptVerifier/appleVerifier';
import {createAppleChain} from './appleCertificates';
import {submitReceipt} from './billing';
import {createTestUser} from './factories';
import {
  createErrorMatcher,
  sendRequest,
  server,
  setServerTime,
} from './testServer';

const BUNDLE_ID = 'com.example.moonwake';
const APP_ID = 1234;
export const RECEIPT_INVALID = createErrorMatcher(400, 'receipt_invalid');
const chain = createAppleChain();

/** The current test's user, and the transaction that buys them March. */
export let user;
export let transaction;

export function installVerifier({canAcceptTestPurchases}) {
  const ios = createAppleVerifier({
    rootCertificate: chain.rootCertificate,
    bundleId: BUNDLE_ID,
    appId: APP_ID,
    canAcceptTestPurchases,
  });
  server.dependencies.receiptVerifiers = {ios, android: null};
}

export function createPeriod(startDate: string, endDate: string) {
  return {
    transactionId: randomUUID(),
    purchaseDate: Date.parse(startDate),
    signedDate: Date.parse(startDate),
    expiresDate: Date.parse(endDate),
  };
}

/** Makes the server trust a generated certificate chain in each test. */
export function setUpAppleStore() {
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
}

export async function submitTransaction(fields = {}, sender = user) {
  return submitReceipt(
    sender,
    'ios',
    await chain.signPayload({...transaction, ...fields}),
  );
}

export async function sendNotification(data, signer = chain) {
  const signedPayload = await signer.signPayload({
    signedDate: transaction.signedDate,
    data,
  });
  return sendRequest(null, 'POST', '/billing/apple/notifications', {
    signedPayload,
  });
}

export async function notifyTransaction(fields = {}, renewalInfo = {}) {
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
