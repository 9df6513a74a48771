import {createDiskFileStorage} from './adapters/fileStorage/diskFileStorage';
import {createS3FileStorage} from './adapters/fileStorage/s3FileStorage';
import {createInferenceAdapters} from './adapters/inference/inferenceAdapters';
import {createSmtpMailer} from './adapters/mailer/smtpMailer';
import {createFfmpegRecapRenderer} from './adapters/recapRenderer/ffmpegRecapRenderer';
import {createWhisperTranscriber} from './adapters/transcriber/whisperTranscriber';
import type {Config} from './config';
import {createDatabase} from './db/database';
import type {Dependencies} from './dependencies';
import {createLogger} from './logger';
import {createPlatformAdapters} from './platformAdapters';

export function createProductionDependencies(config: Config): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    database: createDatabase(
      {url: config.DATABASE_URL, poolSize: config.DATABASE_POOL_SIZE},
      logger,
    ),
    getCurrentTime: () => new Date(),
    fileStorage: config.S3_BUCKET_URL
      ? createS3FileStorage({
          bucketUrl: config.S3_BUCKET_URL,
          region: config.S3_REGION,
          accessKeyId: config.S3_ACCESS_KEY_ID,
          secretAccessKey: config.S3_SECRET_ACCESS_KEY,
        })
      : createDiskFileStorage(config.STORAGE_DIRECTORY),
    ...createPlatformAdapters(config),
    mailer: createSmtpMailer({url: config.SMTP_URL, from: config.MAIL_FROM}),
    ...createInferenceAdapters(config),
    recapRenderer: config.RECAP_FONT_PATH
      ? createFfmpegRecapRenderer(config.RECAP_FONT_PATH)
      : null,
    transcriber: config.TRANSCRIPTION_URL
      ? createWhisperTranscriber({
          url: config.TRANSCRIPTION_URL,
          model: config.TRANSCRIPTION_MODEL,
          apiKey: config.TRANSCRIPTION_API_KEY,
        })
      : null,
  };
}
