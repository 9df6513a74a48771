import type {PlaybackSource} from '../audioPlayback/types';

/** The player fills its parent, plays while mounted and is released on unmount. */
export type VideoPlayerProps = {
  source: PlaybackSource;
  /** `preview` is muted, looping and cropped. `full` has the platform's controls. */
  mode: 'preview' | 'full';
  onError?: () => void;
};
