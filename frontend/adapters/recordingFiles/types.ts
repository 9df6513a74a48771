/** React Native's FormData streams a file that is given by its `uri`. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

/** A `filePath` is looked up in the document directory, then in the cache. */
export type RecordingFiles = {
  /** Resolves to 0 if the file does not exist. */
  getFileSize: (filePath: string) => Promise<number>;
  /** Resolves to null if the file does not exist. */
  getFileUri: (filePath: string) => Promise<string | null>;
  /** Resolves to null if the file does not exist. */
  createUploadPart: (filePath: string) => Promise<UploadPart | null>;
  moveToCache: (filePath: string) => Promise<void>;
  deleteFile: (filePath: string) => Promise<void>;
};
