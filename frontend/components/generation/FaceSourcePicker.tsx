import {isFaceSource, type MediaItem} from '@moonwake/contracts/media';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Sheet from '@/components/common/Sheet';
import StoredImage from '@/components/common/StoredImage';
import Text from '@/components/common/Text';
import {describeMediaItem, isReadyItem} from '@/utils/mediaItems';

import PictureOption from './PictureOption';
import QuotaButton from './QuotaButton';

type Props = {
  media: MediaItem[];
  onConfirm: (sourceMediaId: string) => void;
  onGenerateImage: () => void;
  onDismiss: () => void;
};

export default function FaceSourcePicker({
  media,
  onConfirm,
  onGenerateImage,
  onDismiss,
}: Props): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const sources = media.filter(isReadyItem).filter(isFaceSource);
  const selectedSource =
    sources.find(({id}) => id === selectedId) ?? sources[0];

  if (!selectedSource) {
    return (
      <Sheet title="First, a scene" onDismiss={onDismiss}>
        <Text color="onSurfaceVariant" className="mb-1.5">
          Your face goes into a finished image of this dream, and there isn’t
          one yet.
        </Text>
        <Button
          label="Start with an image"
          icon="sparkles"
          onPress={onGenerateImage}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Choose a scene" onDismiss={onDismiss}>
      <Text color="onSurfaceVariant">
        We’ll make a copy with you in it. It counts as one image.
      </Text>
      <View role="radiogroup" className="-mx-2 mb-1 flex-row flex-wrap">
        {sources.map((source, index) => (
          <PictureOption
            key={source.id}
            label={`Scene ${index + 1}`}
            description={describeMediaItem(source)}
            isSelected={source === selectedSource}
            onPress={() => setSelectedId(source.id)}
          >
            <StoredImage storageKey={source.storageKey} size="thumbnail" />
          </PictureOption>
        ))}
      </View>
      <QuotaButton
        quota="images"
        label="Put me in it"
        icon="sparkles"
        onPress={() => onConfirm(selectedSource.id)}
      />
    </Sheet>
  );
}
