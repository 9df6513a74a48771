import type {MediaItem} from '@moonwake/contracts/media';
import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {useMediaDeletion} from '@/hooks/generation/useMediaDeletion';
import {useSnackbar} from '@/hooks/useSnackbar';
import {getErrorMessage} from '@/utils/errorMessages';
import {isReadyItem} from '@/utils/mediaItems';

import GalleryThumbnail from './GalleryThumbnail';
import MediaPreview from './MediaPreview';
import MediaViewer from './MediaViewer';
import UnfinishedMedia from './UnfinishedMedia';

/** `media` is newest first. */
type Props = {media: MediaItem[]; onRetry: (item: MediaItem) => void};

export default function MediaGallery({
  media,
  onRetry,
}: Props): ReactElement | null {
  const deleteItem = useMediaDeletion();
  const {showSnackbar} = useSnackbar();
  const [viewedId, setViewedId] = useState<string | null>(null);
  // A selection lasts until a newer item arrives, which is then shown instead.
  const [selection, setSelection] = useState({id: '', newestId: ''});
  const [newestItem] = media;
  if (!newestItem) {
    return null;
  }
  const isSelectionCurrent = selection.newestId === newestItem.id;
  const selectedItem =
    media.find(({id}) => isSelectionCurrent && id === selection.id) ??
    newestItem;

  function handleRemove(): void {
    deleteItem(selectedItem).catch((error: unknown) =>
      showSnackbar(getErrorMessage(error)),
    );
  }

  return (
    <View className="gap-2">
      {isReadyItem(selectedItem) ? (
        <MediaPreview
          item={selectedItem}
          onPress={() => setViewedId(selectedItem.id)}
        />
      ) : (
        <UnfinishedMedia
          key={selectedItem.id}
          item={selectedItem}
          onRetry={() => onRetry(selectedItem)}
          onRemove={handleRemove}
        />
      )}
      {media.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="radiogroup" className="flex-row gap-1">
            {media.map(item => (
              <GalleryThumbnail
                key={item.id}
                item={item}
                isSelected={item === selectedItem}
                onPress={() =>
                  setSelection({id: item.id, newestId: newestItem.id})
                }
              />
            ))}
          </View>
        </ScrollView>
      )}
      {viewedId !== null && (
        <MediaViewer
          media={media}
          initialId={viewedId}
          canShare
          onDelete={deleteItem}
          onDismiss={() => setViewedId(null)}
        />
      )}
    </View>
  );
}
