import {shareAsync} from 'expo-sharing';

import {
  deleteSharedFiles,
  expoFileSharing,
} from '@/adapters/fileSharing/expoFileSharing';

import {contentsByUri, File} from '../support/expoFileSystemMock';

jest.mock('expo-file-system', () =>
  jest.requireActual('../support/expoFileSystemMock'),
);
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const TEXT_FILE = {
  name: 'export.json',
  mimeType: 'application/json',
  content: '{}',
};

it('shares a file that holds the text', async () => {
  await expoFileSharing.shareFile(TEXT_FILE);

  expect(contentsByUri.get(shareAsync.mock.lastCall[0])).toBe('{}');
});

it('downloads a remote file with its headers', async () => {
  const content = {
    uri: 'https://api.example.com/files/key',
    headers: {Authorization: 'Bearer token'},
  };

  await expoFileSharing.shareFile({
    name: 'dream.jpg',
    mimeType: 'image/jpeg',
    content,
  });

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    content.uri,
    expect.any(File),
    {headers: content.headers},
  );
});

it('deletes the shared copy', async () => {
  await expoFileSharing.shareFile(TEXT_FILE);

  deleteSharedFiles();

  expect(contentsByUri.size).toBe(0);
});
