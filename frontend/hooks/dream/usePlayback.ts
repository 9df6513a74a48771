import {useFocusEffect} from 'expo-router';
import {useCallback} from 'react';
import {useStore} from 'zustand';

import type {Recording} from '@/sync/record/types';

import {useAccount, useIsOffline} from '../useAccount';

type Playback = {
  isPlaying: boolean;
  errorMessage: string | null;
  positionMs: number;
  togglePlayback: () => void;
};

/** Playback stops when the screen loses focus or the recording is removed. */
export function usePlayback(recording: Recording): Playback {
  const {playbackStore} = useAccount();
  const failureMessage = useIsOffline()
    ? 'Needs a connection'
    : 'Couldn’t play this recording';
  const state = useStore(playbackStore, current =>
    current.recordingId === recording.id ? current : null,
  );

  useFocusEffect(
    useCallback(
      () => () => {
        const {recordingId, stopPlayback} = playbackStore.getState();
        if (recordingId === recording.id) {
          stopPlayback();
        }
      },
      [playbackStore, recording.id],
    ),
  );

  return {
    isPlaying: state?.status === 'playing' || state?.status === 'loading',
    errorMessage: state?.status === 'failed' ? failureMessage : null,
    positionMs: state?.positionMs ?? 0,
    togglePlayback: () =>
      void playbackStore.getState().togglePlayback(recording),
  };
}
