import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {
  parseConfig,
  type Config,
  type Environment,
} from '@moonwake/backend/config';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

export const DEV_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/moonwake_dev',
  // A phone on the same network must be able to connect.
  HOST: '0.0.0.0',
  LOG_LEVEL: 'warn',
  HASH_SECRET: 'development-only-secret-that-protects-nothing',
  STORAGE_DIRECTORY: fileURLToPath(
    new URL('../../.data/storage', import.meta.url),
  ),
  // Required by the schema, but unused: the fake mailer replaces SMTP.
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Moonwake <hello@moonwake.test>',
  OPERATOR_NAME: 'The Moonwake team',
  OPERATOR_EMAIL: 'hello@moonwake.test',
  RATE_LIMIT_SIGN_INS_PER_IP: '1000000',
  RATE_LIMIT_FRIEND_REQUESTS_PER_USER: '1000',
};

export function readEnvironment(): Environment {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  return process.env;
}

export function readDevConfig(): Config {
  return parseConfig(DEV_ENVIRONMENT, readEnvironment());
}
