import {beforeEach, describe, expect, it, vi} from 'vitest';

import {runJob} from '../src/jobs/runJob';
import {
  configureTestUser,
  createTestDream,
  createTestUser,
  listServerDreams,
  listStoredKeys,
  runDevJob,
} from './support/factories';
import {insertReadyMedia} from './support/media';
import {
  queryRows,
  sendRequest,
  server,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer();

let user;
let dreams;
let renderRecap;

beforeEach(async () => {
  await queryRows('delete from users');
  setServerTime('2026-04-01T18:00:00Z');
  renderRecap = vi.fn(server.fakes.recap.renderRecap);
  server.dependencies.recapRenderer = {renderRecap};
  user = await configureTestUser(await createTestUser(), {tier: 'ultra'});
  dreams = [
    await createDreamOn('2026-03-01'),
    await createDreamOn('2026-03-15'),
    await createDreamOn('2026-03-31'),
  ];
});

function createDreamOn(dreamDate: string) {
  return createTestDream(user, {dreamDate, body: `The dream of ${dreamDate}`});
}

async function listRecaps(viewer = user) {
  return (await sendRequest(viewer, 'GET', '/recaps')).body.items;
}

async function buildRecaps() {
  await runDevJob('build-recaps');
  return listRecaps();
}

const getRenderedScenes = () => renderRecap.mock.lastCall[0];
const listSceneDates = () =>
  getRenderedScenes().map(({caption}) => /[\d-]{10}/.exec(caption)[0]);

describe('the monthly run', () => {
  it("builds last month's recap for a top-tier user with three dreams", async () => {
    expect(await buildRecaps()).toMatchObject([
      {kind: 'recap', month: '2026-03', status: 'ready', dreamId: null},
    ]);
  });

  it('builds a recap once however often it runs', async () => {
    await Promise.all([buildRecaps(), buildRecaps()]);
    await buildRecaps();

    expect(renderRecap).toHaveBeenCalledTimes(1);
  });

  it('builds the month of a run that was missed during downtime', async () => {
    setServerTime('2026-05-03T09:00:00Z');

    await runJob(server.dependencies, 'build-recaps', {
      _cron: {ts: '2026-04-01T18:00:00.000Z'},
    });

    await expect
      .poll(listRecaps)
      .toMatchObject([{month: '2026-03', status: 'ready'}]);
  });

  it('counts dreams by their dream date', async () => {
    await sendRequest(user, 'PATCH', `/dreams/${dreams[2].id}`, {
      baseRevision: 1,
      dreamDate: '2026-04-01',
    });

    expect(await buildRecaps()).toEqual([]);
  });

  it.each([`tier = 'premium'`, `tier_expires_at = '2026-03-31'`])(
    'skips a user with %s',
    async assignment => {
      await queryRows(`update users set ${assignment}`);

      expect(await buildRecaps()).toEqual([]);
    },
  );
});

describe('the scenes', () => {
  it('are at most 12 and span the month', async () => {
    for (let day = 10; day < 30; day += 1) {
      await createDreamOn(`2026-03-${day}`);
    }

    await buildRecaps();

    expect(listSceneDates()).toMatchObject({
      length: 12,
      0: '2026-03-01',
      11: '2026-03-31',
    });
  });

  it("prefer a dream's video to its newer image", async () => {
    await insertReadyMedia(dreams[0], {kind: 'video'});
    await insertReadyMedia(dreams[0]);

    await buildRecaps();

    expect(getRenderedScenes().map(({kind}) => kind)).toEqual([
      'video',
      'image',
      'image',
    ]);
  });

  it('never use a face image', async () => {
    const generateImage = vi.spyOn(server.fakes.image, 'generateImage');
    await insertReadyMedia(dreams[0], {kind: 'face_image'});

    await buildRecaps();

    expect(generateImage).toHaveBeenCalledTimes(3);
  });

  it('omit an image that still fails after 3 hours', async () => {
    server.dependencies.imageGenerator = {
      generateImage(prompt) {
        setServerTime('2026-04-01T21:00:00Z');
        return prompt.includes('2026-03-15')
          ? Promise.reject(new Error('Injected failure'))
          : server.fakes.image.generateImage(prompt);
      },
    };

    await buildRecaps();

    await expect
      .poll(listRecaps)
      .toMatchObject([{status: 'ready', captions: {length: 2}}]);
  });

  it('get missing images without a charge', async () => {
    await buildRecaps();

    expect(
      (await sendRequest(user, 'GET', '/me/usage')).body.images.usedCount,
    ).toBe(0);
  });

  it('add no image to the dreams', async () => {
    await buildRecaps();

    expect((await listServerDreams(user)).flatMap(({media}) => media)).toEqual(
      [],
    );
  });

  it.each([
    ['dream', /dream: The dream of 2026-03-15/],
    ['caption', /^Then came “The dream of 2026-03-15/],
  ])('omit one refused %s', async (_subject, refusedPattern) => {
    server.dependencies.safetyChecker = {
      isTextAllowed: async text => !refusedPattern.test(text),
    };

    await buildRecaps();

    expect(listSceneDates()).toEqual(['2026-03-01', '2026-03-31']);
  });
});

describe('a recap', () => {
  it('is announced by a push notification', async () => {
    await sendRequest(user, 'POST', '/me/push-token', {
      platform: 'ios',
      token: user.id,
    });

    const [{id}] = await buildRecaps();

    await expect
      .poll(() => server.fakes.push.listMessages(user.id))
      .toMatchObject([{event: {type: 'recap_ready', recapId: id}}]);
  });

  it('fails when every dream is refused', async () => {
    server.fakes.safety.setMode('refuse');

    expect(await buildRecaps()).toMatchObject([{status: 'failed'}]);
  });

  it('is retried after the renderer fails', async () => {
    renderRecap.mockRejectedValueOnce(new Error('Injected failure'));

    await buildRecaps();

    await expect.poll(listRecaps).toMatchObject([{status: 'ready'}]);
  });

  it('fails once it has been retried for 48 hours', async () => {
    renderRecap.mockImplementation(async () => {
      setServerTime('2026-04-03T18:00:00Z');
      throw new Error('Injected failure');
    });

    expect(await buildRecaps()).toMatchObject([{status: 'failed'}]);
  });

  it('is not readable by another user', async () => {
    const [{storageKey}] = await buildRecaps();

    expect(
      (await sendRequest(await createTestUser(), 'GET', `/files/${storageKey}`))
        .status,
    ).toBe(404);
  });

  it('leaves no file when the account is deleted during rendering', async () => {
    const previousKeys = listStoredKeys();
    renderRecap.mockImplementation(async () => {
      await sendRequest(user, 'DELETE', '/me');
      return server.fakes.recap.renderRecap();
    });

    await runDevJob('build-recaps');

    await expect.poll(listStoredKeys).toEqual(previousKeys);
  });
});
