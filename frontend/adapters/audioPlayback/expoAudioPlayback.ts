import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';

import type {AudioPlayback} from './types';

const PROGRESS_INTERVAL_MS = 200;

export const expoAudioPlayback: AudioPlayback = {
  async createPlayer(source, listener) {
    // Phones are usually on silent at night, and playback starts only on a tap.
    await setAudioModeAsync({playsInSilentMode: true});
    const player = createAudioPlayer(source, {
      updateInterval: PROGRESS_INTERVAL_MS,
    });
    const subscription = player.addListener('playbackStatusUpdate', status => {
      if (status.error) {
        listener.onError();
      } else if (status.didJustFinish) {
        listener.onEnd();
      } else {
        listener.onProgress(status.currentTime * 1000);
      }
    });
    return {
      startPlayback: () => player.play(),
      pausePlayback: () => player.pause(),
      releasePlayer() {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
