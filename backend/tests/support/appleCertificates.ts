import {generateKeyPairSync, sign, X509Certificate} from 'node:crypto';
import {AsnConvert, OctetString} from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import {SignJWT} from 'jose';

import {
  APPLE_INTERMEDIATE_OID,
  RECEIPT_SIGNING_OID,
} from '../../src/adapters/receiptVerifier/appleSignature';

const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({
  algorithm: '1.2.840.10045.4.3.2',
});
const COMMON_NAME_OID = '2.5.4.3';
const DER_NULL = new Uint8Array([5, 0]);

function createName(commonName: string) {
  const attribute = new x509.AttributeTypeAndValue({
    type: COMMON_NAME_OID,
    value: new x509.AttributeValue({utf8String: commonName}),
  });
  return new x509.Name([new x509.RelativeDistinguishedName([attribute])]);
}

function createExtension(extnID: string, value) {
  return new x509.Extension({extnID, extnValue: new OctetString(value)});
}

/** Without an `issuer`, the certificate is self-signed. */
function issueCertificate({name, issuer = null, isCa, oid = null, validTo}) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: new Uint8Array([1]).buffer,
    signature: ECDSA_WITH_SHA256,
    issuer: createName(issuer?.name ?? name),
    subject: createName(name),
    validity: new x509.Validity({
      notBefore: new Date('2020-01-01'),
      notAfter: new Date(validTo),
    }),
    subjectPublicKeyInfo: AsnConvert.parse(
      publicKey.export({type: 'spki', format: 'der'}),
      x509.SubjectPublicKeyInfo,
    ),
    extensions: new x509.Extensions([
      createExtension(
        x509.id_ce_basicConstraints,
        AsnConvert.serialize(new x509.BasicConstraints({cA: isCa})),
      ),
      ...(oid ? [createExtension(oid, DER_NULL)] : []),
    ]),
  });
  const signature = sign(
    'sha256',
    Buffer.from(AsnConvert.serialize(tbsCertificate)),
    issuer?.privateKey ?? privateKey,
  );
  const certificate = new x509.Certificate({
    tbsCertificate,
    signatureAlgorithm: ECDSA_WITH_SHA256,
    signatureValue: new Uint8Array(signature).buffer,
  });
  return {
    name,
    privateKey,
    der: Buffer.from(AsnConvert.serialize(certificate)),
  };
}

/** Generates a chain shaped like Apple's. Each option introduces one defect. */
export function createAppleChain({
  leafOid = RECEIPT_SIGNING_OID,
  intermediateOid = APPLE_INTERMEDIATE_OID,
  isIntermediateCa = true,
  validTo = '2049-01-01',
} = {}) {
  const root = issueCertificate({name: 'Root', isCa: true, validTo});
  const intermediate = issueCertificate({
    name: 'Intermediate',
    issuer: root,
    isCa: isIntermediateCa,
    oid: intermediateOid,
    validTo,
  });
  const leaf = issueCertificate({
    name: 'Leaf',
    issuer: intermediate,
    isCa: false,
    oid: leafOid,
    validTo,
  });
  const x5c = [leaf, intermediate, root].map(({der}) => der.toString('base64'));
  return {
    rootCertificate: new X509Certificate(root.der),
    signPayload: payload =>
      new SignJWT(payload)
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.privateKey),
  };
}
