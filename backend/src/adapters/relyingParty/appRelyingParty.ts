import type {RelyingParty} from './types';

function getAndroidOrigin(fingerprint: string): string {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

/** iOS reports the domain as its origin, and Android the app's signing certificate. */
export function createAppRelyingParty(
  domain: string,
  androidFingerprints: string[],
): RelyingParty {
  const origins = [
    `https://${domain}`,
    ...androidFingerprints.map(getAndroidOrigin),
  ];
  return {id: domain, isOriginAllowed: origin => origins.includes(origin)};
}
