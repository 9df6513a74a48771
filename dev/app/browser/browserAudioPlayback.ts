import type {AudioPlayback} from '@/adapters/audioPlayback/types';
import {ignoreError} from '@/utils/ignoreError';

import {fetchObjectUrl} from './fetchObjectUrl';

export const browserAudioPlayback: AudioPlayback = {
  async createPlayer(source, listener) {
    const audio = new Audio(await fetchObjectUrl(source));
    const abortController = new AbortController();
    const options = {signal: abortController.signal};
    audio.addEventListener(
      'timeupdate',
      () => listener.onProgress(audio.currentTime * 1000),
      options,
    );
    audio.addEventListener('ended', listener.onEnd, options);
    audio.addEventListener('error', listener.onError, options);
    return {
      // A failure also fires the `error` event.
      startPlayback: () => void audio.play().catch(ignoreError),
      pausePlayback: () => audio.pause(),
      releasePlayer() {
        abortController.abort();
        audio.pause();
        URL.revokeObjectURL(audio.src);
      },
    };
  },
};
