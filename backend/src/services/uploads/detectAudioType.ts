import {fileTypeFromFile} from 'file-type';

import {ApiError} from '../../apiError';

// file-type reports audio-only MP4 and WebM files as video.
const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  aac: 'audio/aac',
  m4a: 'audio/mp4',
  mp4: 'audio/mp4',
  webm: 'audio/webm',
  opus: 'audio/ogg',
  wav: 'audio/wav',
};

/** Returns the content type that the bytes indicate, whatever the client declared. */
export async function detectAudioType(filePath: string): Promise<string> {
  const fileType = await fileTypeFromFile(filePath);
  const contentType = fileType && CONTENT_TYPE_BY_EXTENSION[fileType.ext];
  if (!contentType) {
    throw new ApiError(
      'unsupported_media_type',
      `file must be AAC, M4A, WebM, Opus or WAV audio: detectedType=${fileType?.mime ?? 'none'}`,
    );
  }
  return contentType;
}
