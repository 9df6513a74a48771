import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Readable} from 'node:stream';
import {execa} from 'execa';
import {beforeAll, expect, it, vi} from 'vitest';

import {requestTranscript} from '../../src/adapters/transcriber/whisperClient';
import {createWhisperTranscriber} from '../../src/adapters/transcriber/whisperTranscriber';
import {encodeAudio, findFreePort, requireProgram} from './programs';
import {readSpeechClips} from './speechClips';

const GGML_MAGIC = 0x67676d6c;
const MEL_FILTER_SHAPE = [80, 201];

let baseUrl: string;
let speech: Buffer;

function encodeInt32(values: number[]) {
  return Buffer.from(Int32Array.from(values).buffer);
}

/** A model without tensors. The server loads it and returns empty transcripts. */
function createEmptyModel() {
  const hyperparameters = {
    vocabularySize: 51865,
    audioContextSize: 1500,
    audioStateSize: 64,
    audioHeadCount: 1,
    audioLayerCount: 4,
    textContextSize: 448,
    textStateSize: 64,
    textHeadCount: 1,
    textLayerCount: 4,
    melCount: MEL_FILTER_SHAPE[0],
    floatType: 1,
  };
  const melFilters = Buffer.from(
    new Float32Array(MEL_FILTER_SHAPE[0] * MEL_FILTER_SHAPE[1]).buffer,
  );
  const oneTokenVocabulary = Buffer.concat([
    encodeInt32([1, 1]),
    Buffer.from(' '),
  ]);
  return Buffer.concat([
    encodeInt32([
      GGML_MAGIC,
      ...Object.values(hyperparameters),
      ...MEL_FILTER_SHAPE,
    ]),
    melFilters,
    oneTokenVocabulary,
  ]);
}

beforeAll(async () => {
  await requireProgram('ffmpeg');
  await requireProgram('whisper-server');
  speech = await encodeAudio(['-i', readSpeechClips()[1].wavPath]);
  const directory = await mkdtemp(path.join(tmpdir(), 'moonwake-whisper-'));
  const modelPath = path.join(directory, 'model.bin');
  await writeFile(modelPath, createEmptyModel());
  const port = await findFreePort();
  baseUrl = `http://127.0.0.1:${port}`;

  const whisperServer = execa(
    'whisper-server',
    [
      '-m',
      modelPath,
      '-t',
      '1',
      '-ac',
      '64',
      '--host',
      '127.0.0.1',
      '--port',
      String(port),
    ],
    {reject: false},
  );
  await vi.waitFor(() => fetch(`${baseUrl}/health`), {timeout: 30_000});
  return async () => {
    whisperServer.kill('SIGKILL');
    await rm(directory, {recursive: true});
  };
});

function transcribeSpeech(urlPath: string, language: string | null) {
  return createWhisperTranscriber({
    url: baseUrl + urlPath,
    model: 'whisper-1',
  }).transcribeAudio(Readable.from(speech), language);
}

it.each(['en-us', null])(
  'gets a transcript response with language=%s',
  async language => {
    await expect(transcribeSpeech('/inference', language)).resolves.toBe('');
  },
);

it('rejects when the server cannot read the audio', async () => {
  const request = requestTranscript(
    {url: `${baseUrl}/inference`, model: 'whisper-1'},
    new Blob(['not audio']),
    'en',
  );

  await expect(request).rejects.toThrow('isBodyValid=false');
});

it('rejects when the URL has the wrong path', async () => {
  await expect(
    transcribeSpeech('/v1/audio/transcriptions', 'en'),
  ).rejects.toThrow('status=404');
});
