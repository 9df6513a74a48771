// Two API processes and two workers share one PostgreSQL and one S3 store, all on
// loopback, under a mixed load that is bounded in time and in request count.
import {randomInt, randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {drawPlaceholderImage} from '@moonwake/dev-server/fakes/placeholderMedia';
import {expect, it, onTestFinished} from 'vitest';

import {
  configureTestUser,
  createDreamRequest,
  createTestUser,
  createUploadForm,
} from '../support/factories';
import {startLoopbackServer} from '../support/loopbackServer';
import {queryRows, server, setUpTestServer} from '../support/testServer';
import {sendHttpRequest, startApi, startScript} from './productionProcess';
import {encodeAudio} from './programs';
import {startS3Server} from './s3Server';

const USER_COUNT = 8;
const MAX_ROUNDS_PER_USER = 150;
const ROUND_DELAY_MS = 300;
const FAULT_INTERVAL_MS = 3000;
const DISCONNECT_COUNT = 5;
const APPLICATION_NAME = 'moonwake_under_test';

/** One object that satisfies the safety, theme and analysis schemas. */
const COMPLETION = {
  category: 'allowed',
  themes: ['water'],
  symbols: [{name: 'Boat', meaning: 'A passage'}],
  emotions: ['Calm'],
  summary: 'A crossing.',
};

setUpTestServer({hasWorker: false});

async function startInferenceServer() {
  const image = (await drawPlaceholderImage('sea', 'fairytale')).toString(
    'base64',
  );
  const bodiesByPath = {
    '/speech': {text: 'A transcript'},
    '/text': {
      choices: [
        {finish_reason: 'stop', message: {content: JSON.stringify(COMPLETION)}},
      ],
    },
    '/image': {data: [{b64_json: image}]},
  };
  const {url} = await startLoopbackServer(async request => {
    const {pathname} = new URL(request.url);
    await setTimeout(randomInt(pathname === '/image' ? 600 : 40));
    return randomInt(8) === 0
      ? new Response('Overloaded', {status: 500})
      : Response.json(bodiesByPath[pathname]);
  });
  return {
    TRANSCRIPTION_URL: `${url}/speech`,
    TEXT_URL: `${url}/text`,
    IMAGE_URL: `${url}/image`,
  };
}

async function startCluster() {
  const s3Server = await startS3Server();
  const environment = {
    ...server.environment,
    ...s3Server.environment,
    ...(await startInferenceServer()),
    PGAPPNAME: APPLICATION_NAME,
    WORKER_HEARTBEAT_INTERVAL_MS: '1000',
  };
  const cluster = {
    apis: [],
    workers: [],
    addApi: async () => cluster.apis.push(await startApi('.', environment)),
    addWorker: () =>
      cluster.workers.push(startScript('.', 'start:worker', environment)),
  };
  onTestFinished(async () => {
    await Promise.all(
      [...cluster.apis, ...cluster.workers].map(child =>
        child.sendSignal('SIGKILL'),
      ),
    );
    await s3Server.stop();
  });
  await Promise.all([
    cluster.addWorker(),
    cluster.addWorker(),
    cluster.addApi(),
    cluster.addApi(),
  ]);
  return cluster;
}

async function injectFaults(cluster) {
  await setTimeout(FAULT_INTERVAL_MS);
  await cluster.apis.shift().sendSignal('SIGKILL');
  await cluster.addApi();
  await cluster.workers.shift().sendSignal('SIGKILL');
  cluster.addWorker();
  await setTimeout(2 * FAULT_INTERVAL_MS);
  for (let count = 0; count < DISCONNECT_COUNT; count += 1) {
    await queryRows(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
      [APPLICATION_NAME],
    );
    await setTimeout(FAULT_INTERVAL_MS);
  }
}

/** Adds to `acknowledgedPaths` the path of each resource that the API confirmed. */
async function runRound(
  cluster,
  user,
  audio: Buffer,
  acknowledgedPaths: string[],
) {
  async function postRequest(path: string, payload) {
    const {url} = cluster.apis[randomInt(cluster.apis.length)];
    const response = await sendHttpRequest(
      url,
      user,
      'POST',
      path,
      payload,
    ).catch(() => null);
    return response?.status < 300 ? response.body : null;
  }

  const upload = await postRequest('/media', createUploadForm(audio));
  if (upload) {
    acknowledgedPaths.push(`/files/${upload.storageKey}`);
    await postRequest('/transcribe', {audioKey: upload.storageKey});
  }
  const dream = await postRequest(
    '/dreams',
    createDreamRequest({
      recordings: upload
        ? [{audioKey: upload.storageKey, durationMs: 1000}]
        : [],
    }),
  );
  if (dream) {
    acknowledgedPaths.push(`/dreams/${dream.id}`);
    await (randomInt(2) === 0
      ? postRequest(`/dreams/${dream.id}/media`, {
          id: randomUUID(),
          kind: 'image',
          style: 'fairytale',
        })
      : postRequest(`/dreams/${dream.id}/coach`, {id: randomUUID()}));
  }
}

async function runLoad(cluster, user, audio: Buffer, signal: AbortSignal) {
  const acknowledgedPaths = [];
  for (
    let round = 0;
    round < MAX_ROUNDS_PER_USER && !signal.aborted;
    round += 1
  ) {
    await runRound(cluster, user, audio, acknowledgedPaths);
    await setTimeout(randomInt(2 * ROUND_DELAY_MS));
  }
  return acknowledgedPaths.map(path => ({user, path}));
}

function listUnfinishedJobs() {
  return queryRows(`
    select 'media' as kind, status from media_items where status in ('queued', 'running')
    union all select 'analysis', status from analyses where status in ('queued', 'running')
    union all select 'transcription', status from transcriptions where status in ('queued', 'running')
    union all select task_identifier, 'locked_by=' || locked_by from graphile_worker.jobs
      where task_identifier <> 'delete-files' or run_at <= now()`);
}

function listUsageMismatches() {
  return queryRows(`
    select * from users left join usage_months on user_id = users.id
    where coalesce(images, 0) <> (select count(*) from media_items where user_id = users.id and status <> 'failed')
      or coalesce(coach, 0) <> (select count(*) from analyses where user_id = users.id and status <> 'failed')`);
}

async function listMissingPaths(cluster, resources) {
  const missingPaths = [];
  for (const [index, {user, path}] of resources.entries()) {
    if (
      (await sendHttpRequest(cluster.apis[index % 2].url, user, 'GET', path))
        .status !== 200
    ) {
      missingPaths.push(path);
    }
  }
  return missingPaths;
}

it('stays consistent through killed processes and dropped database connections', async () => {
  const cluster = await startCluster();
  const audio = await encodeAudio(['-f', 'lavfi', '-i', 'sine', '-t', '1']);
  const users = await Promise.all(
    Array.from({length: USER_COUNT}, async () =>
      configureTestUser(await createTestUser(), {tier: 'premium'}),
    ),
  );
  const loadController = new AbortController();
  const load = Promise.all(
    users.map(user => runLoad(cluster, user, audio, loadController.signal)),
  );

  await injectFaults(cluster).finally(() => loadController.abort());

  const resources = (await load).flat();
  console.log(
    `acknowledgedCount=${resources.length}`,
    await queryRows('select status, count(*) from media_items group by status'),
  );
  expect(resources.length).toBeGreaterThan(10 * USER_COUNT);
  await expect
    .poll(listUnfinishedJobs, {timeout: 90_000, interval: 500})
    .toEqual([]);
  expect(await listMissingPaths(cluster, resources)).toEqual([]);
  expect(await listUsageMismatches()).toEqual([]);
  expect(cluster.workers[0].isRunning()).toBe(true);
});
