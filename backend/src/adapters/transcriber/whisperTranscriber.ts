import {openAsBlob} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {MAX_ACCEPTED_RECORDING_MS} from '@moonwake/contracts/limits';

import {withTemporaryDirectory} from '../../temporaryDirectory';
import type {InferenceEndpoint} from '../inference/inferenceClient';
import {decodeAudio} from './decodeAudio';
import {InvalidAudioError, type Transcriber} from './types';
import {requestTranscript} from './whisperClient';

/** Far below whispered speech, which peaks above -40 dB. */
const SILENCE_PEAK_DB = -60;

export function createWhisperTranscriber(
  endpoint: InferenceEndpoint,
): Transcriber {
  return {
    transcribeAudio: (audio, language) =>
      withTemporaryDirectory(async directory => {
        // ffmpeg cannot decode M4A from a pipe, so the input goes to a file.
        const inputPath = path.join(directory, 'input');
        const wavPath = path.join(directory, 'decoded.wav');
        await writeFile(inputPath, audio);

        const {durationMs, peakDb} = await decodeAudio(inputPath, wavPath);
        if (durationMs > MAX_ACCEPTED_RECORDING_MS) {
          throw new InvalidAudioError(
            'audio_too_long',
            `durationMs=${durationMs} exceeds MAX_ACCEPTED_RECORDING_MS=${MAX_ACCEPTED_RECORDING_MS}`,
          );
        }
        if (peakDb < SILENCE_PEAK_DB) {
          return '';
        }
        return requestTranscript(endpoint, await openAsBlob(wavPath), language);
      }),
  };
}
