import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';

import type {VideoPlayerProps} from '@/adapters/videoPlayer/types';
import {ignoreError} from '@/utils/ignoreError';

import {fetchObjectUrl} from './fetchObjectUrl';

export default function BrowserVideoPlayer({
  source,
  mode,
  onError,
}: VideoPlayerProps): ReactElement | null {
  const [objectUrl, setObjectUrl] = useState<string | null>(null);
  const isPreview = mode === 'preview';
  const loadSource = useEffectEvent(() => {
    const request = fetchObjectUrl(source);
    request.then(setObjectUrl, () => onError?.());
    return request;
  });

  useEffect(() => {
    const request = loadSource();
    return () =>
      void request.then(url => URL.revokeObjectURL(url), ignoreError);
  }, [source.uri]);

  if (!objectUrl) {
    return null;
  }
  return (
    <video
      src={objectUrl}
      autoPlay
      playsInline
      muted={isPreview}
      loop={isPreview}
      controls={!isPreview}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: isPreview ? 'cover' : 'contain',
      }}
      onError={onError}
    />
  );
}
