import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

import type {FileSharing} from './types';

const DIRECTORY_NAME = 'shared';

export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
}

export const expoFileSharing: FileSharing = {
  async shareFile({name, mimeType, content}) {
    // On Android the receiving app reads the file after shareAsync resolves, so
    // a file is deleted by the next share or by sign-out.
    deleteSharedFiles();
    const file = new File(Paths.cache, DIRECTORY_NAME, name);
    file.parentDirectory.create({idempotent: true});
    if (typeof content === 'string') {
      file.write(content);
    } else {
      await File.downloadFileAsync(content.uri, file, {
        headers: content.headers,
      });
    }
    await shareAsync(file.uri, {mimeType});
  },
};
