import type {MediaItem} from '@moonwake/contracts/media';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import Notice from '@/components/common/Notice';
import Text from '@/components/common/Text';
import {useMediaSharing} from '@/hooks/generation/useMediaSharing';
import {describeMediaItem, isReadyItem} from '@/utils/mediaItems';

import DarkModal from './DarkModal';
import DeleteMediaDialog from './DeleteMediaDialog';
import ViewerPager from './ViewerPager';

type Props = {
  /** Items that are not ready are skipped. */
  media: MediaItem[];
  initialId?: string;
  /** Defaults to the kind of the visible item. */
  title?: string;
  canShare?: boolean;
  /** Adds a Delete button. The viewer closes once the promise resolves. */
  onDelete?: (item: MediaItem) => Promise<void>;
  onDismiss: () => void;
};

/** The full-screen viewer. It is open while it is mounted. */
export default function MediaViewer({
  media,
  initialId,
  title,
  canShare,
  onDelete,
  onDismiss,
}: Props): ReactElement | null {
  // Fixed at mount, so an item that finishes meanwhile does not shift the pages.
  const [items] = useState(() => media.filter(isReadyItem));
  const [pageIndex, setPageIndex] = useState(() =>
    Math.max(
      0,
      items.findIndex(({id}) => id === initialId),
    ),
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const sharing = useMediaSharing();
  const item = items[pageIndex] ?? items.at(-1);
  if (!item) {
    return null;
  }

  return (
    <DarkModal onDismiss={onDismiss}>
      <View className="h-16 flex-row items-center gap-1 px-2.5">
        <IconButton icon="close" label="Close" onPress={onDismiss} />
        <Text weight="semibold" numberOfLines={1} className="flex-1">
          {title ?? describeMediaItem(item)}
        </Text>
        {canShare && (
          <IconButton
            icon="share-outline"
            label="Share"
            isDisabled={sharing.isPending}
            onPress={() => sharing.mutate(item)}
          />
        )}
        {onDelete && (
          <IconButton
            icon="trash-outline"
            label="Delete"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </View>
      {sharing.isError && (
        <View className="px-4">
          <Notice
            title="Couldn’t share this"
            message="Check your connection and try again."
          />
        </View>
      )}
      <ViewerPager
        items={items}
        pageIndex={items.indexOf(item)}
        onChangePage={setPageIndex}
      />
      {isConfirmingDeletion && onDelete && (
        <DeleteMediaDialog
          item={item}
          onConfirm={() => onDelete(item).then(onDismiss)}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </DarkModal>
  );
}
