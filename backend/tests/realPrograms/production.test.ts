// Runs the last commit from a clone that has no dev/ and no development packages.
import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  replaceDatabaseName,
} from '@moonwake/dev-server/databaseAdmin';
import {readDevConfig} from '@moonwake/dev-server/devConfig';
import {createTranscriptionServer} from '@moonwake/dev-server/transcription/createTranscriptionServer';
import {execa} from 'execa';
import {beforeAll, beforeEach, expect, it, onTestFinished} from 'vitest';

import {
  createDreamRequest,
  createEmail,
  createUploadForm,
} from '../support/factories';
import {startSmtpListener} from '../support/smtpListener';
import {sendHttpRequest, startApi, startScript} from './productionProcess';
import {encodeAudio} from './programs';
import {readSpeechClips} from './speechClips';

let directory: string;
let environment;
let api;
let mailbox;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'moonwake-production-'));
  await execa('git', ['clone', '--quiet', '.', directory]);
  await execa(
    'npm',
    [
      'ci',
      '--omit=dev',
      '--workspace=backend',
      '--prefer-offline',
      '--no-audit',
    ],
    {cwd: directory},
  );
  await rm(path.join(directory, 'dev'), {recursive: true});

  const recognizer = await createTranscriptionServer();
  environment = {
    DATABASE_URL: replaceDatabaseName(
      readDevConfig().DATABASE_URL,
      `moonwake_test_${randomBytes(6).toString('hex')}`,
    ),
    HASH_SECRET: randomBytes(32).toString('hex'),
    STORAGE_DIRECTORY: path.join(directory, 'storage'),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'hello@example.com',
    BUNDLE_ID: 'com.example.moonwake',
    APPLE_APP_ID: '1',
    OPERATOR_NAME: 'Example',
    OPERATOR_EMAIL: 'hello@example.com',
    TRANSCRIPTION_URL: `${await recognizer.listen({host: '127.0.0.1', port: 0})}/v1/audio/transcriptions`,
  };
  await createDatabaseIfAbsent(environment.DATABASE_URL);
  expect(
    await startScript(directory, 'migrate', environment).result,
  ).toMatchObject({exitCode: 0});

  return async () => {
    await recognizer.close();
    await dropDatabase(environment.DATABASE_URL);
    await rm(directory, {recursive: true});
  };
}, 300_000);

beforeEach(async () => {
  mailbox = await startSmtpListener();
  api = await startApi(directory, {...environment, SMTP_URL: mailbox.url});
  onTestFinished(() => api.sendSignal('SIGKILL'));
});

const sendRequest = (...args) => sendHttpRequest(api.url, ...args);

async function signInByMail() {
  const email = createEmail();
  await sendRequest(null, 'POST', '/auth/code/request', {email});
  const [, code] = /code is (\d{6})/.exec(mailbox.messages.at(-1).content);
  return (await sendRequest(null, 'POST', '/auth/code/verify', {email, code}))
    .body;
}

it('signs in by SMTP, transcribes real speech and saves the dream', async () => {
  const worker = startScript(directory, 'start:worker', environment);
  onTestFinished(() => worker.sendSignal('SIGTERM'));
  const user = await signInByMail();
  const speech = await encodeAudio(['-i', readSpeechClips()[0].wavPath]);

  const audioKey = (
    await sendRequest(user, 'POST', '/media', createUploadForm(speech))
  ).body.storageKey;
  const requestTranscription = async () =>
    (await sendRequest(user, 'POST', '/transcribe', {audioKey})).body;
  await expect
    .poll(requestTranscription, {timeout: 120_000, interval: 200})
    .toMatchObject({status: 'ready'});
  const response = await sendRequest(
    user,
    'POST',
    '/dreams',
    createDreamRequest({
      body: (await requestTranscription()).text,
      inputMode: 'voice',
      recordings: [{audioKey, durationMs: 7000}],
    }),
  );

  expect(response).toMatchObject({
    status: 201,
    body: {body: expect.stringContaining('leisure to consider')},
  });
});

it('has no dev controls', async () => {
  expect(
    (await sendRequest(null, 'POST', '/dev/jobs/purge-deleted-data')).status,
  ).toBe(404);
});

it('refuses a fake receipt', async () => {
  const session = await signInByMail();
  const receipt = `fake.ultra_annual.${session.user.id}.${Date.now()}`;

  const response = await sendRequest(session, 'POST', '/billing/verify', {
    platform: 'ios',
    receipt,
  });

  expect(response.body.error.code).toBe('receipt_invalid');
});

it('finishes a request that is in progress at SIGTERM', async () => {
  await api.sendSignal('SIGKILL');
  const slowMailbox = await startSmtpListener({
    onRcptTo(_address, _session, callback) {
      void api.sendSignal('SIGTERM');
      setTimeout(callback, 500);
    },
  });
  api = await startApi(directory, {...environment, SMTP_URL: slowMailbox.url});

  const response = await sendRequest(null, 'POST', '/auth/code/request', {
    email: createEmail(),
  });

  expect(response.status).toBe(204);
  expect((await api.result).all).toContain('API stopped');
});

it('stops when only npm receives SIGTERM', async () => {
  api.result.kill('SIGTERM');

  expect((await api.result).all).toContain('API stopped');
});

it('refuses to start without a required setting and names it', async () => {
  const result = await startScript(directory, 'start', {
    ...environment,
    HASH_SECRET: '',
  }).result;

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('HASH_SECRET'),
  });
});
