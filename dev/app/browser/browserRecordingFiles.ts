// Cache Storage stands in for the file system, so recordings survive a reload.
import type {RecordingFiles} from '@/adapters/recordingFiles/types';

const CACHE_NAME = 'recordings';

export async function writeRecordingFile(
  filePath: string,
  content: Blob,
): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${filePath}`, new Response(content));
}

async function readRecordingFile(filePath: string): Promise<Blob | null> {
  const response = await caches.match(`/${filePath}`, {cacheName: CACHE_NAME});
  return response?.blob() ?? null;
}

export const browserRecordingFiles: RecordingFiles = {
  getFileSize: async filePath => (await readRecordingFile(filePath))?.size ?? 0,

  async getFileUri(filePath) {
    const content = await readRecordingFile(filePath);
    return content && URL.createObjectURL(content);
  },

  createUploadPart: readRecordingFile,

  // A browser has one kind of storage, so the file stays where it is.
  moveToCache: () => Promise.resolve(),

  async deleteFile(filePath) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${filePath}`);
  },
};
