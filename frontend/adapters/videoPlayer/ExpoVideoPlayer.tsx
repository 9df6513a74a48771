import {useEventListener} from 'expo';
import {useVideoPlayer, VideoView} from 'expo-video';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {VideoPlayerProps} from './types';

export default function ExpoVideoPlayer({
  source,
  mode,
  onError,
}: VideoPlayerProps): ReactElement {
  const isPreview = mode === 'preview';
  const player = useVideoPlayer(source, newPlayer => {
    newPlayer.muted = isPreview;
    newPlayer.loop = isPreview;
    newPlayer.audioMixingMode = isPreview ? 'mixWithOthers' : 'auto';
    newPlayer.play();
  });
  useEventListener(player, 'statusChange', ({status}) => {
    if (status === 'error') {
      onError?.();
    }
  });
  return (
    <VideoView
      player={player}
      nativeControls={!isPreview}
      contentFit={isPreview ? 'cover' : 'contain'}
      // Android's default surface ignores the parent's rounded corners.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
