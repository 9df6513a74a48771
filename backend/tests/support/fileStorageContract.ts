import {randomUUID} from 'node:crypto';
import {text} from 'node:stream/consumers';
import {beforeEach, expect, it} from 'vitest';

import type {FileStorage} from '../../src/adapters/fileStorage/types';

/** Defines the tests that every FileStorage implementation must pass. */
export function defineFileStorageTests(getStorage: () => FileStorage) {
  let storage: FileStorage;
  let key: string;

  beforeEach(async () => {
    storage = getStorage();
    key = randomUUID();
    await storage.writeFile(key, new Blob(['0123456789']));
  });

  it('reads what was written', async () => {
    expect(await text(await storage.readFile(key))).toBe('0123456789');
  });

  it('reads an inclusive byte range', async () => {
    expect(await text(await storage.readFile(key, {start: 2, end: 4}))).toBe(
      '234',
    );
  });

  it('replaces an existing file', async () => {
    await storage.writeFile(key, new Blob(['new']));

    expect(await text(await storage.readFile(key))).toBe('new');
  });

  it('rejects reading a deleted file', async () => {
    await storage.deleteFile(key);

    await expect(storage.readFile(key)).rejects.toThrow();
  });

  it('deletes a missing file without an error', async () => {
    await expect(storage.deleteFile(randomUUID())).resolves.toBeUndefined();
  });

  it('rejects a key with a path separator', async () => {
    await expect(storage.writeFile('a/b', new Blob(['x']))).rejects.toThrow(
      'storage key',
    );
  });
}
