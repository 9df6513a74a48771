import {beforeEach, describe, expect} from 'vitest';

import {getSavedFields} from '@/sync/record/record';
import {getDisplayedVisibility} from '@/sync/visibilityChanges';

import {listServerDreams} from '../../../backend/tests/support/factories';
import {failFirstRequests} from '../support/faultProxy';
import {BODY, it, OTHER_BODY, setUpSyncBackend} from '../support/syncTest';

setUpSyncBackend();

let id: string;

beforeEach(async ({device, otherDevice}) => {
  id = await device.saveDream({body: BODY});
  await device.syncUntilIdle();
  await otherDevice.syncUntilIdle();
});

function changeVisibility(device, visibility: string) {
  const displayedText = getSavedFields(device.getRecord(id));
  return device.journal.changeVisibility({
    dreamId: id,
    visibility,
    displayedText,
  });
}

function getVisibility(device) {
  return getDisplayedVisibility(device.getRecord(id));
}

async function editAndSync(device) {
  await device.saveDream({id, body: OTHER_BODY});
  await device.syncUntilIdle();
}

it('displays the confirmed visibility', async ({device}) => {
  await changeVisibility(device, 'friends');

  expect(getVisibility(device)).toBe('friends');
});

it('sends a pending edit before sharing', async ({device, user}) => {
  device.network.setOffline(true);
  await device.saveDream({id, title: ' Moths ', body: `${OTHER_BODY}\n`});
  await device.journal.syncAllRecords();
  device.network.setOffline(false);

  await changeVisibility(device, 'public');

  expect(await listServerDreams(user)).toMatchObject([
    {body: OTHER_BODY, visibility: 'public'},
  ]);
});

it('does not share while an edit cannot sync', async ({device}) => {
  device.network.setFaults(
    route => route.startsWith('PATCH') && 'lose_request',
  );
  await device.saveDream({id, body: OTHER_BODY});

  expect(await changeVisibility(device, 'public')).toBe('unsynced_changes');
});

it('withdraws a dream while an edit cannot sync, and keeps the edit', async ({
  device,
  user,
}) => {
  await changeVisibility(device, 'public');
  device.network.setFaults(
    route => route.startsWith('PATCH') && 'lose_request',
  );
  await device.saveDream({id, body: OTHER_BODY});

  await changeVisibility(device, 'private');
  device.network.setOffline(false);
  await device.syncUntilIdle();

  expect(await listServerDreams(user)).toMatchObject([
    {body: OTHER_BODY, visibility: 'private'},
  ]);
});

it('does not share text that another device wrote', async ({
  device,
  otherDevice,
}) => {
  await editAndSync(otherDevice);

  expect(await changeVisibility(device, 'public')).toBe('text_changed');
});

it('does not share text that another device writes during the change', async ({
  device,
  otherDevice,
  user,
}) => {
  device.network.setFaults(
    failFirstRequests(`GET /dreams/${id}`, {
      onResponse: () => editAndSync(otherDevice),
    }),
  );

  await changeVisibility(device, 'public');

  expect(await listServerDreams(user)).toMatchObject([{visibility: 'private'}]);
});

it('keeps a late transcript for a shared dream in a private copy', async ({
  device,
  user,
}) => {
  await changeVisibility(device, 'public');

  await device.saveDream({id, speech: OTHER_BODY});
  await device.syncUntilIdle();

  expect(
    (await listServerDreams(user)).filter(({body}) =>
      body.includes(OTHER_BODY),
    ),
  ).toMatchObject([{visibility: 'private'}]);
});

it('stays private when there is no connection', async ({device}) => {
  device.network.setOffline(true);

  await expect(changeVisibility(device, 'public')).rejects.toMatchObject({
    code: 'unreachable',
  });

  expect(getVisibility(device)).toBe('private');
});

it('stays unconfirmed after a pull while the request is in flight', async ({
  device,
}) => {
  let visibilityAfterPull;
  async function pullRecords() {
    await device.journal.pullRecords();
    visibilityAfterPull = getVisibility(device);
  }
  device.network.setFaults(failFirstRequests('PUT', {onResponse: pullRecords}));

  await changeVisibility(device, 'public');

  expect(visibilityAfterPull).toBe('unconfirmed');
});

describe.for([
  {fault: 'lose_response', expectedVisibility: 'public'},
  {fault: 'lose_request', expectedVisibility: 'private'},
])('after $fault', ({fault, expectedVisibility}) => {
  beforeEach(async ({device}) => {
    device.network.setFaults(route => {
      if (route.startsWith('PUT')) {
        device.network.setOffline(true);
        return fault;
      }
    });
    await changeVisibility(device, 'public');
    await device.journal.pullRecords();
    await device.restartApp();
  });

  it('is unconfirmed after a restart', ({device}) => {
    expect(getVisibility(device)).toBe('unconfirmed');
  });

  it(`is ${expectedVisibility} after the next pull`, async ({device}) => {
    device.network.setOffline(false);

    await device.journal.pullRecords();

    expect(getVisibility(device)).toBe(expectedVisibility);
  });
});
