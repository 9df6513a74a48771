import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';

import {createApiClient} from '@/services/apiClient';
import {createJournal} from '@/sync/journal';
import {getNextStep} from '@/sync/record/nextStep';
import {getLatestFields} from '@/sync/record/record';

import {createTestAudio} from '../../../backend/tests/support/audio';
import {startFaultProxy} from './faultProxy';
import {createMemoryFiles} from './memoryFiles';
import {createMemoryStorage} from './memoryStorage';

const SYNC_TIMEOUT_MS = 30_000;

/** Runs the app's sync code. It has no retry timers: the test triggers each sync. */
export async function startSimulatedDevice(backendUrl: string, user) {
  const device = {
    network: await startFaultProxy(backendUrl),
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    currentTime: new Date(),
    journal: null,

    /** Simulates a kill: the previous process keeps only a detached copy of the disk. */
    async restartApp(account = user) {
      const {failureCounts} = device.storage;
      void device.journal?.closeJournal();
      device.storage = createMemoryStorage(new Map(device.storage.values));
      Object.assign(device.storage.failureCounts, failureCounts);
      device.files = createMemoryFiles(
        new Map(device.files.documents),
        new Map(device.files.cache),
      );
      device.journal = createJournal({
        accountId: account.id,
        client: createApiClient({
          baseUrl: device.network.url,
          token: account.token,
        }),
        keyValueStorage: device.storage,
        recordingFiles: device.files,
        createId: randomUUID,
        getCurrentTime: () => device.currentTime,
        getTranscriptionLanguage: () => 'en',
        scheduleTimer: () => () => {},
      });
      await device.journal.loadRecords().catch(() => {});
    },

    /** Adds a recording whose transcript will be `speech` to the draft of `id`. */
    async recordSpeech(id: string, speech: string) {
      const recordingId = randomUUID();
      const filePath = `Audio/${recordingId}.aac`;
      await device.journal.beginRecording(id, recordingId, filePath);
      device.files.documents.set(filePath, createTestAudio(speech));
      await device.journal.finishRecording(id, recordingId, 20_000);
      return {recordingId, filePath};
    },

    /** Creates a dream, or edits `id`. Returns the id. */
    async saveDream({id = randomUUID(), speech = undefined, ...fields}) {
      await device.journal.openDraft(id);
      await device.journal.editDraft(id, fields);
      if (speech !== undefined) {
        await device.recordSpeech(id, speech);
      }
      await device.journal.saveDraft(id);
      return id;
    },

    async syncUntilIdle() {
      const deadline = Date.now() + SYNC_TIMEOUT_MS;
      await device.journal.syncAllRecords();
      while (device.journal.index.getAllRecords().some(getNextStep)) {
        if (Date.now() > deadline) {
          throw new Error(
            `The sync queue is not idle after SYNC_TIMEOUT_MS=${SYNC_TIMEOUT_MS}`,
          );
        }
        await setTimeout(5);
        await device.journal.syncAllRecords();
      }
    },

    getRecord: (id: string) => device.journal.index.getRecord(id),
    listBodies: () =>
      device.journal.index
        .getListedRecords()
        .map(record => getLatestFields(record).body),
  };
  await device.restartApp();
  return device;
}
