import {createStore, type StoreApi} from 'zustand/vanilla';

import type {AudioPlayer, PlaybackSource} from '@/adapters/audioPlayback/types';
import type {Adapters} from '@/adapters/types';
import type {ApiClient} from '@/services/apiClient';
import type {Recording} from '@/sync/record/types';

type PlaybackState = {
  recordingId: string | null;
  status: 'stopped' | 'loading' | 'playing' | 'paused' | 'failed';
  positionMs: number;
  togglePlayback: (recording: Recording) => Promise<void>;
  stopPlayback: () => void;
};

export type PlaybackStore = StoreApi<PlaybackState>;

type Dependencies = Pick<Adapters, 'audioPlayback' | 'recordingFiles'> & {
  client: ApiClient;
};

/** Plays one recording at a time, from the device if the file is there. */
export function createPlaybackStore({
  audioPlayback,
  recordingFiles,
  client,
}: Dependencies): PlaybackStore {
  let player: AudioPlayer | null = null;
  // Incremented on every stop, which invalidates a load that is in progress.
  let loadId = 0;

  async function resolveSource({
    id,
    filePath,
    audioKey,
  }: Recording): Promise<PlaybackSource> {
    const uri = filePath && (await recordingFiles.getFileUri(filePath));
    if (uri) {
      return {uri};
    }
    if (!audioKey) {
      throw new Error(`Recording id=${id} has neither a file nor an audioKey`);
    }
    return client.getFileSource(audioKey);
  }

  function releasePlayer(status: 'stopped' | 'failed'): void {
    loadId += 1;
    player?.releasePlayer();
    player = null;
    store.setState({status, positionMs: 0});
  }

  async function loadRecording(recording: Recording): Promise<void> {
    releasePlayer('stopped');
    const currentLoadId = loadId;
    store.setState({recordingId: recording.id, status: 'loading'});
    try {
      const loadedPlayer = await audioPlayback.createPlayer(
        await resolveSource(recording),
        {
          onProgress: positionMs => store.setState({positionMs}),
          onEnd: () => releasePlayer('stopped'),
          onError: () => releasePlayer('failed'),
        },
      );
      if (currentLoadId !== loadId) {
        return loadedPlayer.releasePlayer();
      }
      player = loadedPlayer;
      player.startPlayback();
      store.setState({status: 'playing'});
    } catch {
      if (currentLoadId === loadId) {
        releasePlayer('failed');
      }
    }
  }

  const store = createStore<PlaybackState>((set, get) => ({
    recordingId: null,
    status: 'stopped',
    positionMs: 0,

    async togglePlayback(recording) {
      if (!player || get().recordingId !== recording.id) {
        await loadRecording(recording);
      } else if (get().status === 'playing') {
        player.pausePlayback();
        set({status: 'paused'});
      } else {
        player.startPlayback();
        set({status: 'playing'});
      }
    },

    stopPlayback: () => releasePlayer('stopped'),
  }));
  return store;
}
