import {once} from 'node:events';
import {createServer} from 'node:http';
import {expect, it, onTestFinished} from 'vitest';

import {createS3FileStorage} from '../../src/adapters/fileStorage/s3FileStorage';

it('fails a download that stalls after its headers', async () => {
  const httpServer = createServer((_request, response) =>
    response.writeHead(200, {'content-length': 100}).write('abc'),
  ).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => void httpServer.close());
  const fileStorage = createS3FileStorage({
    bucketUrl: `http://127.0.0.1:${httpServer.address().port}/bucket`,
    region: 'us-east-1',
    accessKeyId: 'id',
    secretAccessKey: 'secret',
    timeoutMs: 1000,
  });

  const content = await fileStorage.readFile('key');

  await expect(content.toArray()).rejects.toThrow('exceeded timeoutMs=1000');
});
