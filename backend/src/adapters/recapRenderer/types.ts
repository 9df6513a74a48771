import type {GeneratedVideo} from '../inference/types';

export type RecapScene = {
  kind: 'image' | 'video';
  content: Buffer;
  caption: string;
};

export type RecapRenderer = {
  /** `scenes` must not be empty. */
  renderRecap: (scenes: RecapScene[]) => Promise<GeneratedVideo>;
};
