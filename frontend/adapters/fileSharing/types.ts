import type {PlaybackSource} from '../audioPlayback/types';

/** `content` is the text of the file, or the address to download it from. */
export type SharedFile = {
  name: string;
  mimeType: string;
  content: string | PlaybackSource;
};

export type FileSharing = {
  /** Opens the system's share sheet. Dismissing it is not an error. */
  shareFile: (file: SharedFile) => Promise<void>;
};
