export type PlaybackSource = {uri: string; headers?: Record<string, string>};

export type PlaybackListener = {
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
  onError: () => void;
};

export type AudioPlayer = {
  startPlayback: () => void;
  pausePlayback: () => void;
  releasePlayer: () => void;
};

export type AudioPlayback = {
  createPlayer: (
    source: PlaybackSource,
    listener: PlaybackListener,
  ) => Promise<AudioPlayer>;
};
