import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {AwsClient} from 'aws4fetch';
import {execa} from 'execa';

import {findFreePort, requireProgram, waitUntil} from './programs';

const CREDENTIALS = {
  accessKeyId: 'test-access-key',
  secretAccessKey: 'test-secret-key',
  region: 'us-east-1',
};

async function createPortFlags(s3Port: number) {
  const flags = [
    `-s3.port=${s3Port}`,
    `-s3.port.grpc=${await findFreePort()}`,
    '-s3.port.iceberg=0',
  ];
  for (const component of ['master', 'volume', 'filer']) {
    flags.push(
      `-${component}.port=${await findFreePort()}`,
      `-${component}.port.grpc=${await findFreePort()}`,
    );
  }
  return flags;
}

/** Starts SeaweedFS on loopback with one empty bucket. */
export async function startS3Server() {
  await requireProgram('weed');
  const directory = await mkdtemp(path.join(tmpdir(), 'moonwake-s3-'));
  const identity = {
    name: 'moonwake',
    credentials: [
      {
        accessKey: CREDENTIALS.accessKeyId,
        secretKey: CREDENTIALS.secretAccessKey,
      },
    ],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(
    path.join(directory, 's3.json'),
    JSON.stringify({identities: [identity]}),
  );
  const s3Port = await findFreePort();
  const weed = execa(
    'weed',
    [
      // Without both -ip flags, SeaweedFS binds to an external interface.
      ['server', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', `-dir=${directory}`],
      [
        '-master.telemetry=false',
        '-master.volumeSizeLimitMB=256',
        '-volume.max=32',
      ],
      ['-s3', '-s3.config=s3.json'],
      await createPortFlags(s3Port),
    ].flat(),
    {cwd: directory, stdio: 'ignore', reject: false},
  );

  const bucketUrl = `http://127.0.0.1:${s3Port}/moonwake`;
  const client = new AwsClient({...CREDENTIALS, service: 's3', retries: 0});
  await waitUntil(
    'the bucket is created',
    async () => (await client.fetch(bucketUrl, {method: 'PUT'})).ok,
  );

  return {
    options: {...CREDENTIALS, bucketUrl},
    environment: {
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
      S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
    },
    async stop() {
      weed.kill('SIGKILL');
      await weed;
      await rm(directory, {recursive: true});
    },
  };
}
