import {MAX_RECORDING_COUNT} from '@moonwake/contracts/limits';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {useStore} from 'zustand';

import type {RecorderNotice} from '@/store/recorderStore';
import {playImpactHaptic} from '@/utils/haptics';

import {useAccount} from '../useAccount';
import {useSnackbar} from '../useSnackbar';

type RecorderControls = {
  isRecording: boolean;
  notice: RecorderNotice | null;
  startRecording: () => void;
  stopRecording: () => void;
  discardRecording: () => void;
};

export function useRecorder(
  recordId: string,
  recordingCount: number,
): RecorderControls {
  const {recorderStore} = useAccount();
  const {phase, notice, startRecording, stopRecording, discardRecording} =
    useStore(recorderStore);
  const {showSnackbar} = useSnackbar();

  // iOS suppresses haptics while the microphone is on, so they play outside it.
  useEffect(
    () =>
      recorderStore.subscribe((state, previousState) => {
        if (state.phase === 'starting' || previousState.phase === 'stopping') {
          playImpactHaptic();
        }
      }),
    [recorderStore],
  );

  return {
    isRecording: phase === 'recording' || phase === 'stopping',
    notice,
    startRecording() {
      if (recordingCount >= MAX_RECORDING_COUNT) {
        showSnackbar(
          `A dream holds up to ${MAX_RECORDING_COUNT} recordings. Delete one to record more.`,
        );
        return;
      }
      Keyboard.dismiss();
      void startRecording(recordId);
    },
    stopRecording: () => void stopRecording(),
    discardRecording: () => void discardRecording(),
  };
}
