// Every typed or spoken addition is a unique token, and edits only append. A
// saved token must therefore survive unless a user deleted a dream that showed it.
import {randomUUID} from 'node:crypto';
import fc from 'fast-check';

import {getLatestFields} from '@/sync/record/record';
import {listLatestRecordings} from '@/sync/record/recordings';

import {createTestAudio} from '../../../../backend/tests/support/audio';
import {CAPTIVE_PORTAL, createErrorFault} from '../../support/faultProxy';

const FAULTS = {
  none: null,
  lose_request: 'lose_request',
  lose_response: 'lose_response',
  server_error: createErrorFault(500, 'internal_error'),
  unauthenticated: createErrorFault(401, 'unauthenticated'),
  captive_portal: CAPTIVE_PORTAL,
};

export function createModel() {
  return {
    nextTokenNumber: 1,
    createdIds: new Set(),
    savedTokens: new Set<string>(),
    deletedTokens: new Set<string>(),
  };
}

export function listTextTokens(body: string): string[] {
  return body.match(/(typed|spoken)-token-\d+/g) ?? [];
}

/** A recording's duration is its token number, which identifies it on any device. */
export function getRecordingToken({durationMs}) {
  return `spoken-token-${durationMs}`;
}

function listShownTokens(record) {
  return [
    ...listTextTokens(getLatestFields(record).body),
    ...listLatestRecordings(record).map(getRecordingToken),
  ];
}

function ignoreStorageFailure(error: Error) {
  if (!error.message.startsWith('Injected')) {
    throw error;
  }
}

function selectRecordId(device, {recordIndex}) {
  const records = device.journal.index.getListedRecords();
  return records[recordIndex % records.length]?.id;
}

async function addToDraft(device, model, id: string, {addition}) {
  const {journal} = device;
  const tokenNumber = model.nextTokenNumber++;
  device.currentTime = new Date(Date.UTC(2026, 2, 15, 12, tokenNumber));
  await journal.openDraft(id).catch(ignoreStorageFailure);
  const {body} = getLatestFields(device.getRecord(id));
  if (addition === 'speech') {
    const recordingId = randomUUID();
    await journal.beginRecording(id, recordingId, recordingId);
    device.files.documents.set(
      recordingId,
      createTestAudio(getRecordingToken({durationMs: tokenNumber})),
    );
    // Repeated until it is stored, because a recovered duration is only an estimate.
    const finishRecording = () =>
      journal
        .finishRecording(id, recordingId, tokenNumber)
        .catch(finishRecording);
    await finishRecording();
  } else if (addition === 'rating' && body !== '') {
    await journal.editDraft(id, {mood: (tokenNumber % 2) + 1});
  } else {
    await journal.editDraft(id, {body: `${body} typed-token-${tokenNumber}`});
  }
}

async function addAndSave(device, model, id: string, command) {
  await addToDraft(device, model, id, command);
  const tokens = listShownTokens(device.getRecord(id));
  await device.journal.saveDraft(id);
  tokens.forEach(token => model.savedTokens.add(token));
}

const COMMANDS = {
  create(device, model, command) {
    const id = randomUUID();
    model.createdIds.add(id);
    return addAndSave(device, model, id, command);
  },
  edit: (device, model, command, id) =>
    id && addAndSave(device, model, id, command),
  editWithoutSaving: (device, model, command, id) =>
    id && addToDraft(device, model, id, command),
  discardDraft: (device, _model, _command, id) =>
    id && device.journal.discardDraft(id),
  async delete(device, model, _command, id) {
    if (id) {
      const tokens = listShownTokens(device.getRecord(id));
      await device.journal.deleteDream(id);
      tokens.forEach(token => model.deletedTokens.add(token));
    }
  },
  syncOnce: device => device.journal.syncAllRecords(),
  reconnect(device) {
    device.network.setOffline(false);
    return device.syncUntilIdle();
  },
  disconnect: device => device.network.setOffline(true),
  injectNetworkFaults(device, _model, {faultNames}) {
    const remainingNames = [...faultNames];
    device.network.setFaults(() => FAULTS[remainingNames.shift() ?? 'none']);
  },
  injectStorageFailure(device, _model, {recordIndex}) {
    device.storage.failureCounts[recordIndex === 0 ? 'read' : 'write'] += 1;
  },
  restart: device => device.restartApp(),
  async signOutAndIn(device) {
    await device.journal.closeJournal();
    await device.journal.clearSyncedData().catch(ignoreStorageFailure);
    await device.restartApp();
  },
};

const COMMAND_WEIGHTS = {
  create: 2,
  edit: 6,
  reconnect: 3,
  syncOnce: 3,
  injectNetworkFaults: 3,
  restart: 2,
};

export const commandArbitrary = fc.record({
  type: fc.oneof(
    ...Object.keys(COMMANDS).map(type => ({
      arbitrary: fc.constant(type),
      weight: COMMAND_WEIGHTS[type] ?? 1,
    })),
  ),
  deviceIndex: fc.nat(1),
  recordIndex: fc.nat(2),
  addition: fc.constantFrom('text', 'speech', 'rating'),
  faultNames: fc.array(
    fc.constantFrom(...Object.keys(FAULTS), 'lose_response'),
    {minLength: 1, maxLength: 8},
  ),
});

export async function runCommand(devices, model, command) {
  const device = devices[command.deviceIndex];
  try {
    await COMMANDS[command.type](
      device,
      model,
      command,
      selectRecordId(device, command),
    );
  } catch (error) {
    ignoreStorageFailure(error);
  }
}
