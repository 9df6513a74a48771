import {expect, it} from 'vitest';

import {
  readAppleRootCertificate,
  verifyAppleSignature,
} from '../../src/adapters/receiptVerifier/appleSignature';
import {InvalidReceiptError} from '../../src/adapters/receiptVerifier/types';
import {createAppleChain} from '../support/appleCertificates';

const PAYLOAD = {signedDate: Date.parse('2026-03-01')};

it('pins Apple Root CA - G3', () => {
  expect(readAppleRootCertificate().fingerprint256.replaceAll(':', '')).toBe(
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  );
});

it('returns the payload of a valid JWS', async () => {
  const {signPayload, rootCertificate} = createAppleChain();

  expect(
    await verifyAppleSignature(await signPayload(PAYLOAD), rootCertificate),
  ).toEqual(PAYLOAD);
});

it.each([
  {leafOid: null},
  {intermediateOid: null},
  {isIntermediateCa: false},
  {validTo: '2025-01-01'},
])('refuses a chain with %j', async defect => {
  const {signPayload, rootCertificate} = createAppleChain(defect);

  await expect(
    verifyAppleSignature(await signPayload(PAYLOAD), rootCertificate),
  ).rejects.toThrow(InvalidReceiptError);
});

it('refuses an altered payload', async () => {
  const {signPayload, rootCertificate} = createAppleChain();
  const [header, , signature] = (await signPayload(PAYLOAD)).split('.');
  const payload = Buffer.from(
    JSON.stringify({...PAYLOAD, productId: 'ultra_annual'}),
  ).toString('base64url');

  await expect(
    verifyAppleSignature(`${header}.${payload}.${signature}`, rootCertificate),
  ).rejects.toThrow(InvalidReceiptError);
});
