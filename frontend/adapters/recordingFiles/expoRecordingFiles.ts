import {File, Paths} from 'expo-file-system';

import type {RecordingFiles} from './types';

function findFile(filePath: string): File | undefined {
  return [
    new File(Paths.document, filePath),
    new File(Paths.cache, filePath),
  ].find(file => file.exists);
}

export const expoRecordingFiles: RecordingFiles = {
  getFileSize: async filePath => findFile(filePath)?.size ?? 0,

  getFileUri: async filePath => findFile(filePath)?.uri ?? null,

  async createUploadPart(filePath) {
    const file = findFile(filePath);
    // Android refuses a part without `type`.
    return file ? {uri: file.uri, name: file.name, type: 'audio/aac'} : null;
  },

  async moveToCache(filePath) {
    const file = new File(Paths.document, filePath);
    if (file.exists) {
      const destination = new File(Paths.cache, filePath);
      destination.parentDirectory.create({
        intermediates: true,
        idempotent: true,
      });
      await file.move(destination);
    }
  },

  async deleteFile(filePath) {
    findFile(filePath)?.delete();
  },
};
