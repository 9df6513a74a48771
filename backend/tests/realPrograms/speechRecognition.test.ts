import {createTranscriptionServer} from '@moonwake/dev-server/transcription/createTranscriptionServer';
import {afterAll, expect, it} from 'vitest';

import {createTestAudio} from '../support/audio';
import {
  createTestDream,
  createTestUser,
  transcribeAudio,
  uploadTestAudio,
} from '../support/factories';
import {setUpTestServer} from '../support/testServer';
import {encodeAudio, requireProgram} from './programs';
import {computeWordErrorRate, readSpeechClips} from './speechClips';

const MAX_WORD_ERROR_RATE = 0.4;

await requireProgram('ffmpeg');
await requireProgram('pocketsphinx_batch');
const clips = readSpeechClips();
const recognizer = await createTranscriptionServer();
const recognizerUrl = await recognizer.listen({host: '127.0.0.1', port: 0});

setUpTestServer({
  environment: {TRANSCRIPTION_URL: `${recognizerUrl}/v1/audio/transcriptions`},
});

afterAll(() => recognizer.close());

async function uploadAndTranscribe(audio: Buffer) {
  const user = await createTestUser();
  const audioKey = await uploadTestAudio(user, audio);
  return {user, audioKey, ...(await transcribeAudio(user, audioKey, 'en'))};
}

async function saveSpokenDream(audio: Buffer) {
  const {user, audioKey, text} = await uploadAndTranscribe(audio);
  return createTestDream(user, {
    body: text,
    inputMode: 'voice',
    recordings: [{audioKey, durationMs: 5000}],
  });
}

it.each(['aac', 'm4a', 'webm'])(
  'saves human speech in %s as dreams with a word error rate of at most 0.4',
  async extension => {
    const dreams = await Promise.all(
      clips.map(async ({wavPath}) =>
        saveSpokenDream(await encodeAudio(['-i', wavPath], extension)),
      ),
    );

    const wordErrorRate = computeWordErrorRate(
      clips.map(({text}) => text).join(' '),
      dreams.map(({body}) => body).join(' '),
    );
    console.log(
      `extension=${extension} clipCount=${clips.length} wordErrorRate=${wordErrorRate.toFixed(3)}`,
    );
    expect(wordErrorRate).toBeLessThanOrEqual(MAX_WORD_ERROR_RATE);
  },
);

it('transcribes speech with a mean level below -47 dB', async () => {
  const audio = await encodeAudio([
    '-i',
    clips[0].wavPath,
    '-af',
    'volume=-26dB',
  ]);

  const {text} = await uploadAndTranscribe(audio);

  expect(computeWordErrorRate(clips[0].text, text)).toBeLessThan(0.5);
});

it('transcribes the audio in an ADTS file that was cut off', async () => {
  const audio = await encodeAudio(['-i', clips[0].wavPath]);

  const {text} = await uploadAndTranscribe(
    audio.subarray(0, Math.floor(audio.length * 0.6)),
  );

  expect(text).toContain('leisure to consider');
});

it('returns an empty transcript for silence', async () => {
  const audio = await encodeAudio(['-f', 'lavfi', '-i', 'anullsrc', '-t', '3']);

  expect(await uploadAndTranscribe(audio)).toMatchObject({
    status: 'ready',
    text: '',
  });
});

it('fails with audio_too_long past 305 seconds', async () => {
  const audio = await encodeAudio([
    '-f',
    'lavfi',
    '-i',
    'anullsrc',
    '-t',
    '310',
  ]);

  expect(await uploadAndTranscribe(audio)).toMatchObject({
    status: 'failed',
    error: 'audio_too_long',
  });
});

it('fails with audio_unreadable for an AAC header without audio', async () => {
  expect(await uploadAndTranscribe(createTestAudio())).toMatchObject({
    status: 'failed',
    error: 'audio_unreadable',
  });
});
