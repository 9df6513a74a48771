import {createPrivateKey} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {parseServiceAccount} from './adapters/google/googleClient';
import {createApnsSender} from './adapters/pushSender/apnsSender';
import {createFcmSender} from './adapters/pushSender/fcmSender';
import type {PushSenders} from './adapters/pushSender/types';
import {readAppleRootCertificate} from './adapters/receiptVerifier/appleSignature';
import {createAppleVerifier} from './adapters/receiptVerifier/appleVerifier';
import {createGoogleVerifier} from './adapters/receiptVerifier/googleVerifier';
import type {ReceiptVerifiers} from './adapters/receiptVerifier/types';
import {createAppRelyingParty} from './adapters/relyingParty/appRelyingParty';
import type {Config} from './config';
import type {Dependencies} from './dependencies';

function requireVariable<Name extends keyof Config>(
  config: Config,
  name: Name,
): NonNullable<Config[Name]> {
  const value = config[name];
  if (!value) {
    throw new Error(
      `Invalid configuration: ${name} is required by the configured store, push or passkey variables`,
    );
  }
  return value;
}

function readKeyFile<Key>(
  config: Config,
  name: keyof Config & `${string}_FILE`,
  parseKey: (content: string) => Key,
): Key {
  try {
    return parseKey(readFileSync(requireVariable(config, name), 'utf8'));
  } catch {
    // The original error is dropped because it can quote the private key.
    throw new Error(
      `Invalid configuration: ${name} is not a readable key file`,
    );
  }
}

function createReceiptVerifiers(config: Config): ReceiptVerifiers {
  return {
    ios: config.APPLE_APP_ID
      ? createAppleVerifier({
          rootCertificate: readAppleRootCertificate(),
          bundleId: requireVariable(config, 'BUNDLE_ID'),
          appId: config.APPLE_APP_ID,
          canAcceptTestPurchases: config.ACCEPT_TEST_PURCHASES,
        })
      : null,
    android: config.PLAY_SERVICE_ACCOUNT_FILE
      ? createGoogleVerifier({
          baseUrl: config.PLAY_API_URL,
          serviceAccount: readKeyFile(
            config,
            'PLAY_SERVICE_ACCOUNT_FILE',
            parseServiceAccount,
          ),
          packageName: requireVariable(config, 'BUNDLE_ID'),
          canAcceptTestPurchases: config.ACCEPT_TEST_PURCHASES,
        })
      : null,
  };
}

function createPushSenders(config: Config): PushSenders {
  return {
    ios: config.APNS_KEY_FILE
      ? createApnsSender({
          baseUrl: config.APNS_URL,
          privateKey: readKeyFile(config, 'APNS_KEY_FILE', createPrivateKey),
          keyId: requireVariable(config, 'APNS_KEY_ID'),
          teamId: requireVariable(config, 'APPLE_TEAM_ID'),
          bundleId: requireVariable(config, 'BUNDLE_ID'),
        })
      : null,
    android: config.FCM_SERVICE_ACCOUNT_FILE
      ? createFcmSender(
          config.FCM_URL,
          readKeyFile(config, 'FCM_SERVICE_ACCOUNT_FILE', parseServiceAccount),
        )
      : null,
  };
}

export function createPlatformAdapters(
  config: Config,
): Pick<Dependencies, 'receiptVerifiers' | 'pushSenders' | 'relyingParty'> {
  if (config.PASSKEY_DOMAIN) {
    // The `.well-known` files name the app by this id.
    requireVariable(config, 'BUNDLE_ID');
  }
  return {
    receiptVerifiers: createReceiptVerifiers(config),
    pushSenders: createPushSenders(config),
    relyingParty: config.PASSKEY_DOMAIN
      ? createAppRelyingParty(
          config.PASSKEY_DOMAIN,
          config.ANDROID_CERTIFICATE_FINGERPRINTS,
        )
      : null,
  };
}
