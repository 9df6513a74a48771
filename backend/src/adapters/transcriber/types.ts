import type {Readable} from 'node:stream';
import type {TranscriptionErrorCode} from '@moonwake/contracts/transcription';

export type Transcriber = {
  /** Resolves to `''` if there is no speech. A null `language` is detected. */
  transcribeAudio: (
    audio: Readable,
    language: string | null,
  ) => Promise<string>;
};

/** The audio itself is the cause, so a retry gives the same result. */
export class InvalidAudioError extends Error {
  constructor(
    readonly code: TranscriptionErrorCode,
    message: string,
  ) {
    super(message);
  }
}
