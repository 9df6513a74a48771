import type {ClientRequest} from 'node:http';
import type {Readable} from 'node:stream';
import {storageKeySchema} from '@moonwake/contracts/identifiers';
import {AwsV4Signer} from 'aws4fetch';
import axios, {type AxiosResponse} from 'axios';

import type {FileStorage} from './types';

const DEFAULT_TIMEOUT_MS = 60_000;

type S3Options = {
  /** The bucket's full URL, in path or virtual-host style. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** The longest that a connection may be idle. */
  timeoutMs?: number;
};

export function createS3FileStorage({
  bucketUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  ...credentials
}: S3Options): FileStorage {
  async function sendRequest(
    method: string,
    key: string,
    {headers, content}: {headers?: Record<string, string>; content?: Blob} = {},
  ): Promise<Readable> {
    const url = `${bucketUrl.replace(/\/$/, '')}/${storageKeySchema.parse(key)}`;
    // For S3 the signer leaves the payload unsigned, so `content` is streamed.
    const signedRequest = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      method,
      url,
      headers,
    }).sign();
    const response: AxiosResponse<Readable> = await axios.request({
      method,
      url,
      headers: Object.fromEntries(signedRequest.headers),
      data: content,
      responseType: 'stream',
      timeout: timeoutMs,
      // Following redirects would buffer the whole request body.
      maxRedirects: 0,
      proxy: false,
      validateStatus: null,
    });
    if (response.status >= 300) {
      response.data.destroy();
      throw new Error(
        `S3 ${method} of key=${key} failed with status=${response.status}`,
      );
    }
    // axios ignores its timeout once the headers have arrived.
    (response.request as ClientRequest).setTimeout(timeoutMs, () =>
      response.data.destroy(
        new Error(`S3 ${method} of key=${key} exceeded timeoutMs=${timeoutMs}`),
      ),
    );
    return response.data;
  }

  return {
    async writeFile(key, content) {
      await (await sendRequest('PUT', key, {content})).toArray();
    },

    readFile: (key, range) =>
      sendRequest('GET', key, {
        headers: range && {Range: `bytes=${range.start}-${range.end}`},
      }),

    async deleteFile(key) {
      await (await sendRequest('DELETE', key)).toArray();
    },
  };
}
