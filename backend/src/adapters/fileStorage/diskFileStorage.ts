import {randomUUID} from 'node:crypto';
import {mkdir, open, rename, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {storageKeySchema} from '@moonwake/contracts/identifiers';

import type {FileStorage} from './types';

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  function getFilePath(key: string): string {
    // The schema excludes path separators. The prefix keeps directories small.
    return path.join(
      rootDirectory,
      storageKeySchema.parse(key).slice(0, 2),
      key,
    );
  }

  return {
    async writeFile(key, content) {
      const filePath = getFilePath(key);
      const partialPath = `${filePath}.${randomUUID()}.partial`;
      await mkdir(path.dirname(filePath), {recursive: true, mode: 0o700});
      try {
        await writeFile(partialPath, content.stream(), {flush: true});
        await rename(partialPath, filePath);
      } finally {
        await rm(partialPath, {force: true});
      }
    },

    async readFile(key, range) {
      const fileHandle = await open(getFilePath(key));
      return fileHandle.createReadStream(range);
    },

    async deleteFile(key) {
      await rm(getFilePath(key), {force: true});
    },
  };
}
