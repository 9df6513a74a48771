import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {isVideoItem, type ReadyMediaItem} from '@/utils/mediaItems';

import {useAccount} from '../useAccount';
import {useRuntime} from '../useRuntime';

const VIDEO_FILE = {name: 'moonwake-dream.mp4', mimeType: 'video/mp4'};
const IMAGE_FILE = {name: 'moonwake-dream.jpg', mimeType: 'image/jpeg'};

export function useMediaSharing(): UseMutationResult<
  void,
  Error,
  ReadyMediaItem
> {
  const {client} = useAccount();
  const {fileSharing} = useRuntime().adapters;
  return useMutation({
    mutationFn: item =>
      fileSharing.shareFile({
        ...(isVideoItem(item) ? VIDEO_FILE : IMAGE_FILE),
        content: client.getFileSource(item.storageKey),
      }),
  });
}
