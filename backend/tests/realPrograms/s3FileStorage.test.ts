import {afterAll, expect, it} from 'vitest';

import {createS3FileStorage} from '../../src/adapters/fileStorage/s3FileStorage';
import {defineFileStorageTests} from '../support/fileStorageContract';
import {startS3Server} from './s3Server';

const s3Server = await startS3Server();

afterAll(s3Server.stop);

defineFileStorageTests(() => createS3FileStorage(s3Server.options));

it('rejects a write with a wrong secret', async () => {
  const storage = createS3FileStorage({
    ...s3Server.options,
    secretAccessKey: 'wrong',
  });

  await expect(storage.writeFile('key', new Blob(['x']))).rejects.toThrow(
    'status=403',
  );
});
