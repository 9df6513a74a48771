import type {Readable} from 'node:stream';

/** Both offsets are inclusive, as in an HTTP Range header. */
export type ByteRange = {start: number; end: number};

export type FileStorage = {
  /** Stores `content` atomically and durably, replacing any file at `key`. */
  writeFile: (key: string, content: Blob) => Promise<void>;
  /** Rejects if no file exists at `key`. */
  readFile: (key: string, range?: ByteRange) => Promise<Readable>;
  /** Succeeds if no file exists at `key`. */
  deleteFile: (key: string) => Promise<void>;
};
