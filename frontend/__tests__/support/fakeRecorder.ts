import {randomUUID} from 'node:crypto';

import {createTestAudio} from '../../../backend/tests/support/audio';

/** A test drives it by assigning to its public fields. */
export function createFakeRecorder(files) {
  let filePath: string;
  const recorder = {
    permission: 'granted',
    permissionResponse: Promise.resolve('granted'),
    permissionRequestCount: 0,
    canRecordInBackground: true,
    /** What the next recording's file will contain. */
    audio: createTestAudio(),
    status: {isRecording: false, durationMs: 0, meteringDb: undefined},
    startCount: 0,

    getPermission: async () => recorder.permission,
    async requestPermission() {
      recorder.permissionRequestCount += 1;
      recorder.permission = await recorder.permissionResponse;
      return recorder.permission;
    },
    async prepareRecording() {
      filePath = `Audio/${randomUUID()}.aac`;
      files.documents.set(filePath, Buffer.alloc(0));
      return {filePath, canRecordInBackground: recorder.canRecordInBackground};
    },
    startRecording() {
      files.documents.set(filePath, recorder.audio);
      recorder.startCount += 1;
      recorder.status = {isRecording: true, durationMs: 100, meteringDb: -20};
    },
    getStatus: () => recorder.status,
    async stopRecording() {
      recorder.status = {
        isRecording: false,
        durationMs: 0,
        meteringDb: undefined,
      };
    },
  };
  return recorder;
}
