const ADTS_HEADER = Buffer.from([0xff, 0xf1, 0x50, 0x40, 0x02, 0x1f, 0xfc]);

/** Returns bytes that are detected as AAC and that carry `speech` as text. */
export function createTestAudio(speech = 'placeholder audio content') {
  return Buffer.concat([ADTS_HEADER, Buffer.from(speech)]);
}

/** Transcribes the audio from `createTestAudio` to its `speech`. */
export const testAudioTranscriber = {
  transcribeAudio: async audio =>
    Buffer.concat(await audio.toArray())
      .subarray(ADTS_HEADER.length)
      .toString(),
};
