import {z} from 'zod';

import {
  createInferenceClient,
  parseInferenceResponse,
  type InferenceEndpoint,
} from '../inference/inferenceClient';
import {normalizeTranscript} from './normalizeTranscript';

const responseSchema = z.object({text: z.string()});

export async function requestTranscript(
  endpoint: InferenceEndpoint,
  wavAudio: Blob,
  language: string | null,
): Promise<string> {
  const form = new FormData();
  form.append('file', new File([wavAudio], 'audio.wav', {type: 'audio/wav'}));
  if (endpoint.model) {
    form.append('model', endpoint.model);
  }
  form.append('response_format', 'json');
  form.append('temperature', '0');
  // The servers accept two-letter codes only: `en`, not `en-US`.
  const languageCode = language?.split(/[-_]/)[0];
  if (languageCode?.length === 2) {
    form.append('language', languageCode);
  }
  const response = await createInferenceClient(endpoint).post(
    endpoint.url,
    form,
  );
  return normalizeTranscript(
    parseInferenceResponse(response, responseSchema).text,
  );
}
