import {execa} from 'execa';
import {expect, it, onTestFinished} from 'vitest';

import {
  createTestImage,
  createUserWithDream,
  getUsedCount,
  requestMedia,
  waitForResult,
} from './support/generation';
import {createImageResponse} from './support/inferenceResponses';
import {startLoopbackServer} from './support/loopbackServer';
import {server, setUpTestServer} from './support/testServer';

setUpTestServer({
  hasWorker: false,
  environment: {WORKER_HEARTBEAT_INTERVAL_MS: '300'},
});

function startProductionWorker(imageUrl: string) {
  const workerProcess = execa(
    'node',
    ['--import', 'tsx', 'backend/src/worker.ts'],
    {env: {...server.environment, IMAGE_URL: imageUrl}, reject: false},
  );
  async function killWorker() {
    workerProcess.kill('SIGKILL');
    await workerProcess;
  }
  onTestFinished(killWorker);
  return killWorker;
}

it('finishes an image job, charged once, after its worker is killed', async () => {
  const image = await createTestImage().toBuffer();
  const stalledServer = await startLoopbackServer(() => new Promise(() => {}));
  const workingServer = await startLoopbackServer(() =>
    createImageResponse(image),
  );
  const {user, dream} = await createUserWithDream();
  const {id} = (await requestMedia(user, dream)).body;
  const killWorker = startProductionWorker(stalledServer.url);
  await expect
    .poll(() => stalledServer.requests, {timeout: 40_000})
    .toHaveLength(1);

  await killWorker();
  startProductionWorker(workingServer.url);

  expect((await waitForResult(user, `/media/${id}`)).status).toBe('ready');
  expect(await getUsedCount(user)).toBe(1);
});
