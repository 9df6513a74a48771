import {z} from 'zod';

const urlSchema = z.url({protocol: /^https?$/});

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be a SHA-256 fingerprint');

/** The variables for store billing, push and passkeys. See docs/store-builds.md. */
export const PLATFORM_VARIABLES = {
  BUNDLE_ID: z
    .string()
    .regex(/^[\w.-]+$/)
    .optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_APP_ID: z.coerce.number().int().positive().optional(),
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
  PLAY_SERVICE_ACCOUNT_FILE: z.string().optional(),
  PLAY_API_URL: urlSchema.default('https://androidpublisher.googleapis.com'),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_URL: urlSchema.default('https://api.push.apple.com'),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  FCM_URL: urlSchema.default('https://fcm.googleapis.com'),
  PASSKEY_DOMAIN: z.hostname().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(fingerprintSchema))
    .default([]),
};
