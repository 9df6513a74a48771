import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import type {VideoPlayerProps} from '@/adapters/videoPlayer/types';
import {useAccount} from '@/hooks/useAccount';
import {useRuntime} from '@/hooks/useRuntime';

import StoredImage from './StoredImage';

type Props = Omit<VideoPlayerProps, 'source'> & {
  storageKey: string;
  isPlaying: boolean;
};

/** A video from the API that fills its parent and shows its poster unless `isPlaying`. */
export default function StoredVideo({
  storageKey,
  isPlaying,
  mode,
  onError,
}: Props): ReactElement {
  const {client, recorderStore} = useAccount();
  const {VideoPlayer} = useRuntime().adapters;
  // A player and the recorder cannot share the audio session.
  const isRecorderIdle = useStore(
    recorderStore,
    state => state.phase === 'idle',
  );
  return (
    <>
      <StoredImage
        storageKey={storageKey}
        size="thumbnail"
        contentFit={mode === 'preview' ? 'cover' : 'contain'}
      />
      {isPlaying && isRecorderIdle && (
        <VideoPlayer
          key={storageKey}
          source={client.getFileSource(storageKey)}
          mode={mode}
          onError={onError}
        />
      )}
    </>
  );
}
