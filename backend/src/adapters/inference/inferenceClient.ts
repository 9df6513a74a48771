import {randomInt} from 'node:crypto';
import axios, {type AxiosInstance, type AxiosResponse} from 'axios';
import type {z} from 'zod';

const DEFAULT_TIMEOUT_MS = 600_000;
const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

export type InferenceEndpoint = {
  url: string;
  /** A server that hosts one model needs no name. */
  model?: string;
  apiKey?: string;
  timeoutMs?: number;
};

// Node's fetch aborts after 300 s without response headers, so this uses axios.
export function createInferenceClient(
  endpoint: InferenceEndpoint,
  signal?: AbortSignal,
): AxiosInstance {
  const timeoutMs = endpoint.timeoutMs ?? DEFAULT_TIMEOUT_MS;
  return axios.create({
    timeout: timeoutMs,
    // `timeout` does not end a response body that keeps arriving slowly.
    signal: signal ?? AbortSignal.timeout(2 * timeoutMs),
    headers: endpoint.apiKey
      ? {Authorization: `Bearer ${endpoint.apiKey}`}
      : {},
    maxContentLength: MAX_RESPONSE_BYTES,
    // User content goes to the configured server and nowhere else.
    maxRedirects: 0,
    proxy: false,
    validateStatus: null,
  });
}

/**
 * Returns the body of a 2xx response that matches `schema`. Some servers report
 * an error with status 200. The error omits the body, which can quote user text.
 */
export function parseInferenceResponse<Body>(
  response: AxiosResponse<unknown>,
  schema: z.ZodType<Body>,
): Body {
  const result = schema.safeParse(response.data);
  if (response.status >= 300 || !result.success) {
    throw new Error(
      `Inference request failed: status=${response.status} isBodyValid=${result.success}`,
    );
  }
  return result.data;
}

/**
 * Removes the delimiters of chat template tokens (`<|im_start|>`, `[INST]`), of
 * sd-server's `<sd_cpp_extra_args>` and of LocalAI's negative prompt (`|`).
 */
export function removeControlSyntax(text: string): string {
  return text.replace(/[<>|[\]]/g, ' ');
}

/** SGLang's default seed is constant, so a retry would return the same output. */
export function createRandomSeed(): number {
  return randomInt(2 ** 31);
}

/** Returns the multipart fields that image edits and videos have in common. */
export function createInferenceForm(
  {model}: InferenceEndpoint,
  prompt: string,
  options: Record<string, string>,
): FormData {
  const form = new FormData();
  if (model) {
    form.append('model', model);
  }
  form.append('prompt', removeControlSyntax(prompt));
  form.append('seed', String(createRandomSeed()));
  Object.entries(options).forEach(([name, value]) => form.append(name, value));
  return form;
}
