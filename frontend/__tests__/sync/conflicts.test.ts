import {beforeEach, expect} from 'vitest';

import {listServerDreams} from '../../../backend/tests/support/factories';
import {queryRows} from '../../../backend/tests/support/testServer';
import {failFirstRequests} from '../support/faultProxy';
import {
  BODY,
  it,
  listServerBodies,
  setUpSyncBackend,
} from '../support/syncTest';

const FIRST_EDIT = 'Edited on the first device.';
const SECOND_EDIT = 'Edited on the second device.';

setUpSyncBackend();

let id: string;

beforeEach(async ({device, otherDevice}) => {
  id = await device.saveDream({body: BODY});
  await device.syncUntilIdle();
  await otherDevice.syncUntilIdle();
});

async function editAndSync(device, fields: object) {
  await device.saveDream({id, ...fields});
  await device.syncUntilIdle();
}

async function deleteAndSync(device) {
  await device.journal.deleteDream(id);
  await device.syncUntilIdle();
}

async function publishDream(user) {
  await queryRows(
    `with sequence as (update users set last_change_sequence = last_change_sequence + 1 where id = $1 returning last_change_sequence)
     update dreams set visibility = 'public', revision = revision + 1, change_sequence = (table sequence) where id = $2`,
    [user.id, id],
  );
}

it('syncs an edit as a copy when a restored database lacks the dream', async ({
  device,
  user,
}) => {
  await queryRows('delete from dreams where id = $1', [id]);

  await editAndSync(device, {body: FIRST_EDIT});

  expect(await listServerBodies(user)).toEqual([FIRST_EDIT]);
});

it('shows an edit on the other device', async ({device, otherDevice}) => {
  await editAndSync(device, {body: FIRST_EDIT});

  await otherDevice.syncUntilIdle();

  expect(otherDevice.listBodies()).toEqual([FIRST_EDIT]);
});

it('removes a deleted dream from the other device', async ({
  device,
  otherDevice,
}) => {
  await deleteAndSync(device);

  await otherDevice.syncUntilIdle();

  expect(otherDevice.listBodies()).toEqual([]);
});

it('keeps both texts when two devices edit the text', async ({
  device,
  otherDevice,
  user,
}) => {
  await editAndSync(device, {body: FIRST_EDIT});

  await editAndSync(otherDevice, {body: SECOND_EDIT});

  expect(await listServerBodies(user)).toEqual([FIRST_EDIT, SECOND_EDIT]);
});

it('merges edits to different fields without a copy', async ({
  device,
  otherDevice,
  user,
}) => {
  await editAndSync(device, {mood: 5, title: 'Boat'});

  await editAndSync(otherDevice, {body: SECOND_EDIT});

  expect(await listServerDreams(user)).toMatchObject([
    {mood: 5, title: 'Boat', body: SECOND_EDIT},
  ]);
});

it('keeps an edit to a dream that the other device deleted', async ({
  device,
  otherDevice,
  user,
}) => {
  await deleteAndSync(device);

  await editAndSync(otherDevice, {body: SECOND_EDIT});

  expect(await listServerBodies(user)).toEqual([SECOND_EDIT]);
});

it('drops the deletion of a dream that the other device edited', async ({
  device,
  otherDevice,
}) => {
  await editAndSync(device, {body: FIRST_EDIT});

  await deleteAndSync(otherDevice);

  expect(otherDevice.listBodies()).toEqual([FIRST_EDIT]);
});

it('drops a deletion when an older draft hid the edit from the other device', async ({
  device,
  otherDevice,
}) => {
  await otherDevice.journal.openDraft(id);
  await editAndSync(device, {body: FIRST_EDIT});
  await otherDevice.syncUntilIdle();

  await deleteAndSync(otherDevice);

  expect(otherDevice.listBodies()).toEqual([FIRST_EDIT]);
});

it('treats Save as a conflict when a pull arrived while the editor was open', async ({
  device,
  otherDevice,
  user,
}) => {
  await otherDevice.journal.openDraft(id);
  await editAndSync(device, {body: FIRST_EDIT});
  await otherDevice.syncUntilIdle();

  await editAndSync(otherDevice, {body: SECOND_EDIT});

  expect(await listServerBodies(user)).toEqual([FIRST_EDIT, SECOND_EDIT]);
});

it('keeps an open edit when a pull deletes its dream', async ({
  device,
  otherDevice,
  user,
}) => {
  await otherDevice.journal.openDraft(id);
  await deleteAndSync(device);
  await otherDevice.syncUntilIdle();

  await editAndSync(otherDevice, {body: SECOND_EDIT});

  expect(await listServerBodies(user)).toEqual([SECOND_EDIT]);
});

it.for([
  ['typed', {body: `${BODY}\n\n${SECOND_EDIT}`}],
  ['spoken', {speech: SECOND_EDIT}],
])(
  'does not publish text %s into a dream that was shown as private',
  async ([, addition], {otherDevice, user}) => {
    await publishDream(user);

    await editAndSync(otherDevice, addition);

    const dreams = await listServerDreams(user);
    expect(
      Object.fromEntries(
        dreams.map(({visibility, body}) => [visibility, body]),
      ),
    ).toEqual({
      public: BODY,
      private: `${BODY}\n\n${SECOND_EDIT}`,
    });
  },
);

it('keeps both recordings when two devices each add one', async ({
  device,
  otherDevice,
}) => {
  await editAndSync(device, {speech: FIRST_EDIT});

  await editAndSync(otherDevice, {speech: SECOND_EDIT});

  expect(otherDevice.getRecord(id).snapshot.recordings).toHaveLength(2);
});

it('does not overwrite unseen text after an update with equal values', async ({
  device,
  otherDevice,
  user,
}) => {
  await editAndSync(device, {mood: 4, body: FIRST_EDIT});
  otherDevice.network.setFaults(
    failFirstRequests('PATCH', {
      onResponse: () => otherDevice.saveDream({id, body: SECOND_EDIT}),
    }),
  );

  await otherDevice.saveDream({id, mood: 4});
  await otherDevice.journal.syncRecord(id);
  await otherDevice.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([FIRST_EDIT, SECOND_EDIT]);
});

it('makes one copy when the app is killed after writing the copy', async ({
  device,
  otherDevice,
  user,
}) => {
  await editAndSync(device, {body: FIRST_EDIT});
  const {journal, storage} = otherDevice;
  journal.index.subscribe(() => {
    if (journal.index.getListedRecords().length === 2) {
      storage.failureCounts.write = Infinity;
    }
  });
  await otherDevice.saveDream({id, body: SECOND_EDIT});
  await journal.syncRecord(id);

  await otherDevice.restartApp();
  otherDevice.storage.failureCounts.write = 0;
  await otherDevice.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([FIRST_EDIT, SECOND_EDIT]);
});
