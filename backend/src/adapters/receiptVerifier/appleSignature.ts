import {X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {AsnConvert} from '@peculiar/asn1-schema';
import {Certificate} from '@peculiar/asn1-x509';
import {compactVerify, decodeJwt, decodeProtectedHeader} from 'jose';
import {z} from 'zod';

import {InvalidReceiptError} from './types';

// The same root issues developers' certificates, which lack these extensions.
export const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
export const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .string()
  .transform(base64 => new X509Certificate(Buffer.from(base64, 'base64')));
// The third certificate is the sender's claim of a root, which is not trusted.
const headerSchema = z.object({
  x5c: z.tuple([certificateSchema, certificateSchema, z.string()]),
});
const payloadSchema = z.looseObject({signedDate: z.number()});

/** Apple Root CA - G3, valid until 2039. */
export function readAppleRootCertificate(): X509Certificate {
  return new X509Certificate(
    readFileSync(new URL('appleRootCaG3.pem', import.meta.url)),
  );
}

function assertCertificate(
  certificate: X509Certificate,
  {
    issuer,
    oid,
    signedDate,
  }: {issuer: X509Certificate; oid: string; signedDate: number},
): void {
  if (
    !issuer.ca ||
    certificate.issuer !== issuer.subject ||
    !certificate.verify(issuer.publicKey)
  ) {
    throw new Error('x5c does not chain to the pinned root');
  }
  const {tbsCertificate} = AsnConvert.parse(certificate.raw, Certificate);
  if (!tbsCertificate.extensions?.some(({extnID}) => extnID === oid)) {
    throw new Error(`Certificate lacks the extension oid=${oid}`);
  }
  if (
    signedDate < Date.parse(certificate.validFrom) ||
    signedDate > Date.parse(certificate.validTo)
  ) {
    throw new Error(`Certificate is not valid at signedDate=${signedDate}`);
  }
}

/** Returns the payload of a JWS that the App Store signed. */
export async function verifyAppleSignature(
  jws: string,
  rootCertificate: X509Certificate,
): Promise<unknown> {
  try {
    const [leaf, intermediate] = headerSchema.parse(
      decodeProtectedHeader(jws),
    ).x5c;
    const payload = payloadSchema.parse(decodeJwt(jws));
    const {signedDate} = payload;
    assertCertificate(intermediate, {
      issuer: rootCertificate,
      oid: APPLE_INTERMEDIATE_OID,
      signedDate,
    });
    assertCertificate(leaf, {
      issuer: intermediate,
      oid: RECEIPT_SIGNING_OID,
      signedDate,
    });
    await compactVerify(jws, leaf.publicKey, {algorithms: ['ES256']});
    return payload;
  } catch (error) {
    throw new InvalidReceiptError('JWS is not signed by the App Store', {
      cause: error,
    });
  }
}
