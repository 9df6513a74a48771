import type {MediaItem} from '@moonwake/contracts/media';
import {useIsFocused} from 'expo-router';
import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import Icon from '@/components/common/Icon';
import StoredImage from '@/components/common/StoredImage';
import Touchable from '@/components/common/Touchable';

import PostMedia from './PostMedia';

/** In `full` mode a video has sound, so it starts only when its thumbnail is pressed. */
type Props = {media: MediaItem[]; mode: 'preview' | 'full'};

export default function PostGallery({media, mode}: Props): ReactElement | null {
  const isFocused = useIsFocused();
  const [pressedId, setPressedId] = useState<string | null>(null);
  const selectedItem = media.find(({id}) => id === pressedId) ?? media[0];
  if (!selectedItem) {
    return null;
  }
  const hasThumbnails =
    media.length > 1 || (mode === 'full' && selectedItem.kind === 'video');
  return (
    <View className="gap-2">
      <View className="overflow-hidden rounded-card">
        <PostMedia
          item={selectedItem}
          mode={mode}
          isPlaying={
            isFocused && (mode === 'preview' || selectedItem.id === pressedId)
          }
        />
      </View>
      {hasThumbnails && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{gap: 8}}
        >
          {media.map(({id, kind, storageKey}, index) => (
            <Touchable
              key={id}
              aria-label={`${kind === 'video' ? 'Play video' : 'Show image'} ${index + 1} of ${media.length}`}
              className={`h-14 w-14 items-center justify-center overflow-hidden rounded-xl border-2 ${id === selectedItem.id ? 'border-primary' : 'border-outlineVariant'}`}
              onPress={() => setPressedId(id)}
            >
              {storageKey !== null && (
                <StoredImage storageKey={storageKey} size="thumbnail" />
              )}
              {kind === 'video' && (
                <View className="rounded-full bg-surface p-1.5">
                  <Icon name="play" size={14} />
                </View>
              )}
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
