import {errorResponseSchema} from '@moonwake/contracts/errors';
import {
  create as createAxios,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import {z} from 'zod';

import {hasErrorCode, RequestError} from '@/utils/requestError';

const REQUEST_TIMEOUT_MS = 15_000;

/** The body of a 204 response. */
export const emptyBodySchema = z.literal('');

export type FileSource = {uri: string; headers: Record<string, string>};

export type ApiClient = {
  /** Rejects with a `RequestError`. */
  sendRequest: <Body>(
    config: AxiosRequestConfig,
    schema: z.ZodType<Body>,
  ) => Promise<Body>;
  getFileSource: (storageKey: string, size?: 'thumbnail') => FileSource;
};

type Options = {
  baseUrl: string;
  token?: string;
  signal?: AbortSignal;
  onUnauthenticated?: () => void;
  onRequestSettled?: (isReachable: boolean) => void;
};

function parseResponse<Body>(
  {status, data}: AxiosResponse<unknown>,
  schema: z.ZodType<Body>,
): Body {
  // A captive portal responds with 200, so the body must match as well.
  const isSuccess = data === '' ? status === 204 : status < 300;
  const result = isSuccess ? schema.safeParse(data) : undefined;
  if (result?.success) {
    return result.data;
  }
  // A proxy refuses an oversized upload with its own body, and a retry cannot help.
  if (status === 413) {
    throw new RequestError('payload_too_large', 'Response has status=413');
  }
  const error = errorResponseSchema.safeParse(data).data?.error;
  throw error
    ? new RequestError(error.code, error.message, error.details)
    : new RequestError(
        'unreachable',
        `Response with status=${status} does not match its schema`,
      );
}

// axios labels a POST or PUT without a body as a form, which the API refuses.
function omitEmptyContentType(config: AxiosRequestConfig): AxiosRequestConfig {
  return config.data === undefined
    ? {...config, headers: {'Content-Type': false}}
    : config;
}

export function createApiClient(options: Options): ApiClient {
  const {baseUrl, token, signal} = options;
  const headers: Record<string, string> = token
    ? {Authorization: `Bearer ${token}`}
    : {};
  const httpClient = createAxios({
    baseURL: baseUrl,
    headers,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  return {
    async sendRequest(config, schema) {
      try {
        const response = await httpClient
          .request(omitEmptyContentType(config))
          .catch(() => {
            throw new RequestError(
              'unreachable',
              `No response for url=${config.url}`,
            );
          });
        const body = parseResponse(response, schema);
        options.onRequestSettled?.(true);
        return body;
      } catch (error) {
        options.onRequestSettled?.(!hasErrorCode(error, 'unreachable'));
        if (hasErrorCode(error, 'unauthenticated')) {
          options.onUnauthenticated?.();
        }
        throw error;
      }
    },

    getFileSource: (storageKey, size) => ({
      uri: `${baseUrl}/files/${storageKey}${size ? `?size=${size}` : ''}`,
      headers,
    }),
  };
}
