import {stat} from 'node:fs/promises';
import {MAX_ACCEPTED_RECORDING_MS} from '@moonwake/contracts/limits';
import {execa} from 'execa';

import {InvalidAudioError} from './types';

const DECODE_TIMEOUT_MS = 60_000;
/** ffmpeg's exit code after it has caught SIGTERM or SIGINT. */
const INTERRUPTED_EXIT_CODE = 255;
const WAV_HEADER_BYTES = 44;
/** 16 kHz, 16-bit, mono. */
const WAV_BYTES_PER_MS = 32;
/** Decoding stops just past the limit, however long the input is. */
const MAX_DECODED_SECONDS = MAX_ACCEPTED_RECORDING_MS / 1000 + 1;

type AudioMeasurements = {durationMs: number; peakDb: number};

/** Writes `inputPath` as 16 kHz mono WAV to `outputPath` and measures it. */
export async function decodeAudio(
  inputPath: string,
  outputPath: string,
): Promise<AudioMeasurements> {
  const filters = [
    `atrim=duration=${MAX_DECODED_SECONDS}`,
    'aformat=sample_fmts=s16:sample_rates=16000:channel_layouts=mono',
    'volumedetect',
  ];
  const result = await execa(
    'ffmpeg',
    [
      ['-nostdin', '-hide_banner', '-nostats'],
      // Without the format list, an uploaded playlist could read other files.
      ['-protocol_whitelist', 'file'],
      ['-format_whitelist', 'mov,aac,wav,matroska,ogg'],
      ['-codec_whitelist', 'aac,opus,pcm_s16le'],
      ['-i', `file:${inputPath}`],
      ['-map', '0:a:0', '-af', filters.join(',')],
      ['-t', String(MAX_DECODED_SECONDS)],
      ['-map_metadata', '-1', '-bitexact', '-f', 'wav', outputPath],
    ].flat(),
    {timeout: DECODE_TIMEOUT_MS, reject: false},
  );
  if (
    result.exitCode === undefined ||
    result.exitCode === INTERRUPTED_EXIT_CODE
  ) {
    throw new Error(
      `ffmpeg did not finish: exitCode=${result.exitCode} code=${result.code} signal=${result.signal}`,
    );
  }
  // A truncated ADTS file logs an error for its last frame but exits with 0.
  const peakDbText = /^\[Parsed_volumedetect.*max_volume: (\S+) dB/m.exec(
    result.stderr,
  )?.[1];
  if (result.exitCode !== 0 || peakDbText === undefined) {
    throw new InvalidAudioError(
      'audio_unreadable',
      `ffmpeg decoded no audio: exitCode=${result.exitCode}`,
    );
  }
  // The duration in an ADTS header is an estimate, so count decoded bytes.
  const {size} = await stat(outputPath);
  return {
    durationMs: (size - WAV_HEADER_BYTES) / WAV_BYTES_PER_MS,
    peakDb: Number(peakDbText),
  };
}
