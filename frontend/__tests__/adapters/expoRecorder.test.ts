import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {PermissionsAndroid, Platform} from 'react-native';

import {createExpoRecorder} from '@/adapters/recorder/expoRecorder';

import {
  getRecordingPermissionsAsync,
  nativeRecorders,
  setAudioModeAsync,
} from '../support/expoAudioMock';

jest.mock('expo-audio', () => jest.requireActual('../support/expoAudioMock'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

let recorder;

beforeEach(() => {
  jest.clearAllMocks();
  recorder = createExpoRecorder();
});

async function startRecording() {
  const preparedRecording = await recorder.prepareRecording();
  recorder.startRecording();
  return {...preparedRecording, nativeRecorder: nativeRecorders.at(-1)};
}

it('records ADTS to the document directory', async () => {
  const {nativeRecorder} = await startRecording();

  expect(nativeRecorder.options).toMatchObject({
    directory: 'document',
    extension: '.aac',
    android: {outputFormat: 'aac_adts'},
  });
});

it('returns a path relative to the document directory', async () => {
  expect((await startRecording()).filePath).toMatch(
    /^ExpoAudio\/recording-[\w-]+\.aac$/,
  );
});

it('uses a new file for a second recording', async () => {
  const first = await startRecording();
  await recorder.stopRecording();

  const second = await startRecording();

  expect(second.filePath).not.toBe(first.filePath);
});

it('sets the native five-minute limit', async () => {
  expect((await startRecording()).nativeRecorder.record).toHaveBeenCalledWith({
    forDuration: 300,
  });
});

it("detects an interruption that the library's status does not show", async () => {
  const {nativeRecorder} = await startRecording();

  nativeRecorder.isRecording = false;

  expect(recorder.getStatus().isRecording).toBe(false);
});

it('detects a media server error that leaves isRecording set', async () => {
  const {nativeRecorder} = await startRecording();

  nativeRecorder.emit('recordingStatusUpdate', {hasError: true, url: null});

  expect(recorder.getStatus().isRecording).toBe(false);
});

it('keeps the screen awake while recording', async () => {
  await startRecording();

  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('releases the recorder and keep-awake when stopping fails', async () => {
  const {nativeRecorder} = await startRecording();
  nativeRecorder.stop.mockRejectedValue(new Error('stop failed'));

  await recorder.stopRecording();

  expect(nativeRecorder.release).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it('allows background recording without notification permission on iOS only', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

  await startRecording();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({allowsBackgroundRecording: Platform.OS === 'ios'}),
  );
});

it.each([
  [{granted: true, canAskAgain: true}, 'granted'],
  [{granted: false, canAskAgain: true}, 'undetermined'],
  [{granted: false, canAskAgain: false}, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  getRecordingPermissionsAsync.mockResolvedValue(response);

  expect(await recorder.getPermission()).toBe(expectedPermission);
});
