import {setTimeout} from 'node:timers/promises';
import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {
  createInferenceClient,
  createInferenceForm,
  parseInferenceResponse,
  type InferenceEndpoint,
} from './inferenceClient';

const OUTPUT_OPTIONS = {size: '1280x720', seconds: '5'};
const DEFAULT_POLL_INTERVAL_MS = 2000;
const MAX_CONSECUTIVE_POLL_FAILURES = 5;
const DELETE_TIMEOUT_MS = 5000;

const videoJobSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  status: z.enum(['queued', 'in_progress', 'completed', 'failed']),
});

export type VideoEndpoint = InferenceEndpoint & {pollIntervalMs?: number};

async function waitForCompletion(
  client: AxiosInstance,
  jobUrl: string,
  pollIntervalMs: number,
): Promise<void> {
  let failureCount = 0;
  while (failureCount < MAX_CONSECUTIVE_POLL_FAILURES) {
    const response = await client
      .get<unknown>(jobUrl)
      .catch((error: unknown) => {
        if (client.defaults.signal?.aborted) {
          throw error;
        }
        return null;
      });
    // vLLM-Omni sends a failed job with a 5xx status, so the body decides.
    const status = videoJobSchema.safeParse(response?.data).data?.status;
    if (status === 'completed') {
      return;
    }
    // A restart clears the server's job records, so a 404 is final.
    if (status === 'failed' || response?.status === 404) {
      throw new Error(
        `Video job failed: httpStatus=${response?.status} jobStatus=${status}`,
      );
    }
    failureCount = status ? 0 : failureCount + 1;
    await setTimeout(pollIntervalMs);
  }
  throw new Error(`Video job polling failed: failureCount=${failureCount}`);
}

/** Runs one job on `/v1/videos` and resolves to the unvalidated file. */
export async function requestVideo(
  endpoint: VideoEndpoint,
  prompt: string,
  signal?: AbortSignal,
): Promise<Buffer> {
  const {url, pollIntervalMs = DEFAULT_POLL_INTERVAL_MS} = endpoint;
  const client = createInferenceClient(endpoint, signal);
  const {id} = parseInferenceResponse(
    await client.post(
      url,
      createInferenceForm(endpoint, prompt, OUTPUT_OPTIONS),
    ),
    videoJobSchema,
  );
  const jobUrl = `${url}/${id}`;
  try {
    await waitForCompletion(client, jobUrl, pollIntervalMs);
    return parseInferenceResponse(
      await client.get(`${jobUrl}/content`, {responseType: 'arraybuffer'}),
      z.instanceof(Buffer),
    );
  } finally {
    // Cancels the job or removes its output. A failure here changes no result.
    await createInferenceClient({...endpoint, timeoutMs: DELETE_TIMEOUT_MS})
      .delete(jobUrl)
      .catch(() => null);
  }
}
