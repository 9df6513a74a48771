import {storageKeySchema} from '@moonwake/contracts/identifiers';
import {
  transcriptionRequestSchema,
  transcriptionSchema,
} from '@moonwake/contracts/transcription';
import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {
  getTranscription,
  startTranscription,
} from '../services/transcriptions/transcriptions';
import type {App} from './types';

export function registerTranscriptionRoutes(
  app: App,
  dependencies: Dependencies,
): void {
  app.post(
    '/transcribe',
    {
      schema: {
        summary:
          'Start a transcription, return the existing one, or retry a failed one',
        body: transcriptionRequestSchema,
        response: {200: transcriptionSchema},
      },
    },
    ({user, body}) => startTranscription(dependencies, user.id, body),
  );

  app.get(
    '/transcribe/:audioKey',
    {
      schema: {
        summary: 'Get a transcription',
        params: z.object({audioKey: storageKeySchema}),
        response: {200: transcriptionSchema},
      },
    },
    ({user, params}) =>
      getTranscription(dependencies, user.id, params.audioKey),
  );
}
