import {
  transcriptionSchema,
  type Transcription,
  type TranscriptionRequest,
} from '@moonwake/contracts/transcription';

import type {ApiClient} from './apiClient';

export function startTranscription(
  client: ApiClient,
  data: TranscriptionRequest,
): Promise<Transcription> {
  return client.sendRequest(
    {method: 'POST', url: '/transcribe', data},
    transcriptionSchema,
  );
}

export function fetchTranscription(
  client: ApiClient,
  audioKey: string,
): Promise<Transcription> {
  return client.sendRequest(
    {url: `/transcribe/${audioKey}`},
    transcriptionSchema,
  );
}
