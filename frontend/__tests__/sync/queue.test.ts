import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';

import {getSyncStatus} from '@/sync/record/syncStatus';

import {
  createTestDream,
  listServerDreams,
} from '../../../backend/tests/support/factories';
import {
  CAPTIVE_PORTAL,
  createErrorFault,
  failFirstRequests,
} from '../support/faultProxy';
import {
  BODY,
  it,
  listServerBodies,
  OTHER_BODY,
  setUpSyncBackend,
} from '../support/syncTest';

setUpSyncBackend();

it('creates one dream when the response is lost three times', async ({
  device,
  user,
}) => {
  device.network.setFaults(
    failFirstRequests('POST /dreams', 'lose_response', 3),
  );
  await device.saveDream({body: BODY});

  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([BODY]);
});

it('creates one dream when Save is tapped twice', async ({device, user}) => {
  const id = randomUUID();
  await device.journal.openDraft(id);
  await device.journal.editDraft(id, {body: BODY});

  await Promise.all([
    device.journal.saveDraft(id),
    device.journal.saveDraft(id),
  ]);
  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([BODY]);
});

it('keeps pending dreams through a pull that returns nothing', async ({
  device,
  user,
}) => {
  device.network.setFaults(route => route === 'POST /dreams' && 'lose_request');
  await device.saveDream({body: BODY});
  await device.saveDream({body: OTHER_BODY});

  await device.journal.pullRecords();
  device.network.setOffline(false);
  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([BODY, OTHER_BODY]);
});

it('keeps the dates, times and order of dreams that sync days later', async ({
  device,
  otherDevice,
}) => {
  const firstTime = new Date(2026, 2, 15, 3, 10);
  const secondTime = new Date(2026, 2, 15, 5, 40);
  device.network.setOffline(true);
  for (const time of [firstTime, secondTime]) {
    device.currentTime = time;
    await device.saveDream({body: BODY});
  }
  device.currentTime = new Date(2026, 2, 17, 12);
  device.network.setOffline(false);

  await device.syncUntilIdle();
  await otherDevice.syncUntilIdle();

  expect(
    otherDevice.journal.index.getListedRecords().map(({snapshot}) => snapshot),
  ).toMatchObject([
    {dreamDate: '2026-03-14', createdAt: secondTime.toISOString()},
    {dreamDate: '2026-03-14', createdAt: firstTime.toISOString()},
  ]);
});

it('lists a backdated dream by its dream date', async ({device}) => {
  await device.saveDream({body: BODY, dreamDate: '2026-03-14'});
  device.currentTime = new Date(Date.now() + 1000);

  await device.saveDream({body: OTHER_BODY, dreamDate: '2026-03-04'});

  expect(device.listBodies()).toEqual([BODY, OTHER_BODY]);
});

it("sends an edit made during the dream's own upload without a conflict", async ({
  device,
  user,
}) => {
  const id = randomUUID();
  device.network.setFaults(
    failFirstRequests('POST /dreams', {
      onResponse: () => device.saveDream({id, body: OTHER_BODY}),
    }),
  );
  await device.saveDream({id, body: BODY});

  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([OTHER_BODY]);
});

it('keeps a recording that is added while the create is in flight', async ({
  device,
  user,
}) => {
  const id = randomUUID();
  device.network.setFaults(
    failFirstRequests('POST /dreams', {
      onResponse: () => device.saveDream({id, speech: OTHER_BODY}),
    }),
  );
  await device.saveDream({id, speech: BODY});

  await device.syncUntilIdle();

  expect(await listServerDreams(user)).toMatchObject([
    {body: `${BODY}\n\n${OTHER_BODY}`, recordings: {length: 2}},
  ]);
});

it('sends the final text of a pending dream that was edited offline', async ({
  device,
  user,
}) => {
  device.network.setOffline(true);
  const id = await device.saveDream({body: BODY});
  await device.journal.syncAllRecords();
  await device.saveDream({id, body: OTHER_BODY});
  device.network.setOffline(false);

  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([OTHER_BODY]);
});

it.for(['lose_request', 'lose_response'])(
  'leaves no dream when a pending one is deleted after %s',
  async (fault, {device, user}) => {
    device.network.setFaults(() => fault);
    const id = await device.saveDream({body: BODY});
    await device.journal.syncAllRecords();
    await device.journal.deleteDream(id);
    device.network.setOffline(false);

    await device.syncUntilIdle();

    expect(await listServerDreams(user)).toEqual([]);
    expect(device.listBodies()).toEqual([]);
  },
);

it.for([
  ['no route', 'lose_request'],
  ['a captive portal', CAPTIVE_PORTAL],
  ['a proxy timeout', {status: 408, body: 'Request Timeout'}],
  ['a proxy refusal', {status: 403, body: 'Forbidden'}],
  ['401', createErrorFault(401, 'unauthenticated')],
  ['429', createErrorFault(429, 'rate_limited')],
  ['500', createErrorFault(500, 'internal_error')],
])('keeps a dream queued after %s', async ([, fault], {device}) => {
  device.network.setFaults(() => fault);
  const id = await device.saveDream({body: BODY});

  await device.journal.syncAllRecords();

  expect(getSyncStatus(device.getRecord(id))).toBe('sending');
});

it('does not treat an empty 200 response as a completed deletion', async ({
  device,
  user,
}) => {
  const id = await device.saveDream({body: BODY});
  await device.syncUntilIdle();
  device.network.setFaults(
    failFirstRequests('DELETE', {status: 200, body: ''}),
  );

  await device.journal.deleteDream(id);
  await device.syncUntilIdle();

  expect(await listServerDreams(user)).toEqual([]);
});

it('syncs the other dreams when the server refuses one', async ({
  device,
  user,
}) => {
  const refusedId = await device.saveDream({
    body: BODY,
    dreamDate: '2999-01-01',
  });
  await device.saveDream({body: OTHER_BODY});

  await device.syncUntilIdle();

  expect(device.getRecord(refusedId).rejection).toEqual({
    code: 'validation_failed',
    field: 'dreamDate',
  });
  expect(await listServerBodies(user)).toEqual([OTHER_BODY]);
});

it('syncs a refused dream once it is corrected', async ({device, user}) => {
  const id = await device.saveDream({body: BODY, dreamDate: '2999-01-01'});
  await device.syncUntilIdle();

  await device.saveDream({id, dreamDate: '2026-03-14'});
  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([BODY]);
});

it('agrees with the server that 5,000 emoji fit', async ({device}) => {
  const id = await device.saveDream({body: '🌙'.repeat(5000)});

  await device.syncUntilIdle();

  expect(getSyncStatus(device.getRecord(id))).toBe('synced');
});

it('gives a new device every page of the journal', async ({device, user}) => {
  for (let index = 0; index < 210; index += 1) {
    await createTestDream(user);
  }

  await device.syncUntilIdle();

  expect(device.listBodies()).toHaveLength(210);
});

it('ignores a stale pull that lists a dream deleted since', async ({
  device,
}) => {
  const id = await device.saveDream({body: BODY});
  await device.journal.syncRecord(id);
  async function deleteAndSync() {
    await device.journal.deleteDream(id);
    await device.journal.syncRecord(id);
  }
  device.network.setFaults(
    failFirstRequests('GET /dreams', {onResponse: deleteAndSync}),
  );

  await device.journal.pullRecords();

  expect(device.listBodies()).toEqual([]);
});
