import fc from 'fast-check';
import {expect, it} from 'vitest';

import {getNextStep} from '@/sync/record/nextStep';
import {hasUnsyncedData} from '@/sync/record/record';

import {
  createTestUser,
  listServerDreams,
} from '../../../../backend/tests/support/factories';
import {server} from '../../../../backend/tests/support/testServer';
import {startSimulatedDevice} from '../../support/simulatedDevice';
import {setUpSyncBackend} from '../../support/syncTest';
import {
  commandArbitrary,
  createModel,
  getRecordingToken,
  listTextTokens,
  runCommand,
} from './commands';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 60);
const SEED = Number(process.env.SYNC_SEED ?? 20260314);
const SEQUENCE_TIMEOUT_MS = 5000;

/** Both devices start with one shared dream, so conflicts are frequent. */
const SETUP_COMMANDS = [
  {type: 'create', deviceIndex: 0, addition: 'text'},
  {type: 'reconnect', deviceIndex: 0},
  {type: 'reconnect', deviceIndex: 1},
];

setUpSyncBackend();

/** Collects the id of each copy that the device decides to make for a conflict. */
function trackConflictCopies({journal}, copyIds: Set<string>) {
  journal.index.subscribe(() => {
    journal.index
      .getAllRecords()
      .forEach(record => copyIds.add(getNextStep(record)?.copyId));
  });
}

async function settleDevices(devices) {
  for (const device of devices) {
    device.network.setOffline(false);
    Object.assign(device.storage.failureCounts, {read: 0, write: 0});
    await device.journal.loadRecords();
    for (const {id} of device.journal.index.getAllRecords()) {
      await device.journal.discardDraft(id);
    }
    await device.syncUntilIdle();
    await device.network.waitForActiveRequests();
  }
  for (const device of devices) {
    await device.syncUntilIdle();
    // What is compared must have reached storage, not only memory.
    await device.restartApp();
  }
}

function summarizeDreams(dreams) {
  return Object.fromEntries(
    dreams.map(({id, body, mood, recordings, revision}) => [
      id,
      {body, mood, recordings, revision},
    ]),
  );
}

function findViolations(model, copyIds: Set<string>, serverDreams) {
  const expectedTokens = [...model.savedTokens].filter(
    token => !model.deletedTokens.has(token),
  );
  const textTokens = serverDreams.flatMap(({body}) => listTextTokens(body));
  const recordingTokens = serverDreams.flatMap(({recordings}) =>
    recordings.map(getRecordingToken),
  );
  return [
    ...expectedTokens
      .filter(token => !textTokens.includes(token))
      .map(token => `Lost text ${token}`),
    ...expectedTokens
      .filter(
        token => token.startsWith('spoken') && !recordingTokens.includes(token),
      )
      .map(token => `Lost recording ${token}`),
    ...serverDreams
      .filter(({id}) => !model.createdIds.has(id) && !copyIds.has(id))
      .map(({body}) => `Duplicate dream ${body}`),
    ...serverDreams
      .filter(
        ({body}) =>
          new Set(listTextTokens(body)).size < listTextTokens(body).length,
      )
      .map(({body}) => `Repeated text in ${body}`),
  ];
}

async function checkSequence(commands) {
  const user = await createTestUser();
  const devices = [
    await startSimulatedDevice(server.url, user),
    await startSimulatedDevice(server.url, user),
  ];
  const model = createModel();
  const copyIds = new Set<string>();
  try {
    for (const command of [...SETUP_COMMANDS, ...commands]) {
      await runCommand(devices, model, command);
      trackConflictCopies(devices[command.deviceIndex], copyIds);
    }
    await settleDevices(devices);

    const serverDreams = await listServerDreams(user);
    expect(findViolations(model, copyIds, serverDreams)).toEqual([]);
    for (const device of devices) {
      const records = device.journal.index.getListedRecords();
      expect(records.filter(hasUnsyncedData)).toEqual([]);
      expect(summarizeDreams(records.map(({snapshot}) => snapshot))).toEqual(
        summarizeDreams(serverDreams),
      );
    }
  } finally {
    devices.forEach(device => device.network.stopProxy());
  }
}

it(
  'converges two devices without loss or duplication under random faults',
  {timeout: SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS},
  async () => {
    const sequenceArbitrary = fc.array(commandArbitrary, {
      minLength: 5,
      maxLength: 40,
      size: 'max',
    });

    await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
    });
  },
);
