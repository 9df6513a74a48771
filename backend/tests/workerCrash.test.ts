import {execa} from 'execa';
import {expect, it, onTestFinished} from 'vitest';

import {
  createTestUser,
  getTranscription,
  uploadTestAudio,
} from './support/factories';
import {
  queryRows,
  sendRequest,
  server,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({
  hasWorker: false,
  environment: {WORKER_HEARTBEAT_INTERVAL_MS: '300'},
});

function startWorkerProcess(transcript: string, delayMs: number) {
  const workerProcess = execa(
    'node',
    [
      '--import',
      'tsx',
      'backend/tests/support/workerMain.ts',
      transcript,
      String(delayMs),
    ],
    {
      env: server.environment,
      reject: false,
    },
  );
  onTestFinished(async () => {
    workerProcess.kill('SIGKILL');
    await workerProcess;
  });
  return workerProcess;
}

async function startRunningTranscription() {
  const user = await createTestUser();
  const audioKey = await uploadTestAudio(user);
  await sendRequest(user, 'POST', '/transcribe', {audioKey});
  const readTranscription = () => getTranscription(user, audioKey);
  await expect
    .poll(readTranscription, {timeout: 40_000})
    .toMatchObject({status: 'running'});
  return readTranscription;
}

it('ends in one transcript when the worker is killed with SIGKILL', async () => {
  const firstWorker = startWorkerProcess('From the first worker', 600_000);
  const readTranscription = await startRunningTranscription();

  firstWorker.kill('SIGKILL');
  startWorkerProcess('From the second worker', 0);

  await expect
    .poll(readTranscription, {timeout: 40_000})
    .toMatchObject({status: 'ready', text: 'From the second worker'});
  await expect
    .poll(() =>
      queryRows(
        `select id from graphile_worker.jobs where task_identifier = 'transcribe-audio'`,
      ),
    )
    .toEqual([]);
});

it('leaves a slow job with the worker that is still alive', async () => {
  startWorkerProcess('From the first worker', 8000);
  const readTranscription = await startRunningTranscription();

  startWorkerProcess('From the second worker', 0);

  await expect
    .poll(readTranscription)
    .toMatchObject({status: 'ready', text: 'From the first worker'});
});
