import {existsSync} from 'node:fs';
import {z} from 'zod';

import {PLATFORM_VARIABLES} from './platformConfig';

const positiveIntegerSchema = z.coerce.number().int().positive();
const httpUrlSchema = z.url({protocol: /^https?$/});

const addressListSchema = z
  .string()
  .transform(text => text.split(',').map(address => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must be an IP address or a CIDR range',
      ),
    ),
  );

const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(10).default(16),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  TRUSTED_PROXIES: addressListSchema.optional(),
  HASH_SECRET: z.string().min(32),

  STORAGE_DIRECTORY: z.string().default(''),
  S3_BUCKET_URL: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),

  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string(),
  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: z.email(),

  TRANSCRIPTION_URL: httpUrlSchema.optional(),
  TRANSCRIPTION_MODEL: z.string().default('whisper-1'),
  TRANSCRIPTION_API_KEY: z.string().optional(),
  TRANSCRIPTION_CONCURRENCY: positiveIntegerSchema.default(2),
  TEXT_URL: httpUrlSchema.optional(),
  TEXT_MODEL: z.string().optional(),
  TEXT_API_KEY: z.string().optional(),
  TEXT_CONCURRENCY: positiveIntegerSchema.default(2),
  IMAGE_URL: httpUrlSchema.optional(),
  IMAGE_MODEL: z.string().optional(),
  IMAGE_API_KEY: z.string().optional(),
  IMAGE_CONCURRENCY: positiveIntegerSchema.default(3),
  FACE_URL: httpUrlSchema.optional(),
  FACE_MODEL: z.string().optional(),
  FACE_API_KEY: z.string().optional(),
  VIDEO_URL: httpUrlSchema.optional(),
  VIDEO_MODEL: z.string().optional(),
  VIDEO_API_KEY: z.string().optional(),
  VIDEO_CONCURRENCY: positiveIntegerSchema.default(1),
  RECAP_FONT_PATH: z
    .string()
    .refine(existsSync, 'must be a font file')
    .optional(),
  WORKER_HEARTBEAT_INTERVAL_MS: positiveIntegerSchema.default(10_000),

  RATE_LIMIT_CODES_PER_EMAIL: positiveIntegerSchema.default(5),
  RATE_LIMIT_SIGN_INS_PER_IP: positiveIntegerSchema.default(60),
  RATE_LIMIT_FRIEND_REQUESTS_PER_USER: positiveIntegerSchema.default(60),
  RATE_LIMIT_GENERATIONS_PER_USER: positiveIntegerSchema.default(300),
  RATE_LIMIT_UPLOADS_PER_USER: positiveIntegerSchema.default(60),
  RATE_LIMIT_TRANSCRIPTIONS_PER_USER: positiveIntegerSchema.default(60),
  RATE_LIMIT_RECEIPTS_PER_USER: positiveIntegerSchema.default(240),
  ...PLATFORM_VARIABLES,
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

function assertStorageConfigured(config: Config): void {
  const requiredNames = config.S3_BUCKET_URL
    ? (['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const)
    : (['STORAGE_DIRECTORY'] as const);
  const missingName = requiredNames.find(name => config[name] === '');
  if (missingName) {
    throw new Error(
      `Invalid configuration: ${missingName} is required ${config.S3_BUCKET_URL ? 'with' : 'without'} S3_BUCKET_URL`,
    );
  }
}

/** An empty variable counts as unset. A later source overrides an earlier one. */
export function parseConfig(...sources: Environment[]): Config {
  const entries = sources
    .flatMap(source => Object.entries(source))
    .filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  assertStorageConfigured(result.data);
  return result.data;
}
