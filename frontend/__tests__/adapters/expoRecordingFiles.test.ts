import {expoRecordingFiles} from '@/adapters/recordingFiles/expoRecordingFiles';

import {contentsByUri, Paths} from '../support/expoFileSystemMock';

jest.mock('expo-file-system', () =>
  jest.requireActual('../support/expoFileSystemMock'),
);

const FILE_PATH = 'Audio/recording.aac';

beforeEach(() => contentsByUri.clear());

it('finds queued audio after the document directory has moved', async () => {
  Paths.document = 'file:///second/Documents';
  contentsByUri.set(`${Paths.document}/${FILE_PATH}`, 'audio');

  expect(await expoRecordingFiles.createUploadPart(FILE_PATH)).toEqual({
    uri: 'file:///second/Documents/Audio/recording.aac',
    name: 'recording.aac',
    type: 'audio/aac',
  });
});

it('finds a file after it has moved to the cache', async () => {
  contentsByUri.set(`${Paths.document}/${FILE_PATH}`, 'audio');

  await expoRecordingFiles.moveToCache(FILE_PATH);

  expect(await expoRecordingFiles.getFileUri(FILE_PATH)).toBe(
    `${Paths.cache}/${FILE_PATH}`,
  );
});

it('has no upload part for a missing file', async () => {
  expect(await expoRecordingFiles.createUploadPart(FILE_PATH)).toBeNull();
});

it('deletes a missing file without an error', async () => {
  await expect(
    expoRecordingFiles.deleteFile(FILE_PATH),
  ).resolves.toBeUndefined();
});
