import {IMAGE_STYLES, type ImageStyle} from '@moonwake/contracts/media';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import Sheet from '@/components/common/Sheet';
import {STYLE_LABELS} from '@/constants/generation';

import PictureOption from './PictureOption';
import QuotaButton from './QuotaButton';
import StyleSample from './StyleSample';

type Props = {
  kind: 'image' | 'video';
  onConfirm: (style: ImageStyle) => void;
  onDismiss: () => void;
};

export default function StylePicker({
  kind,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const isVideo = kind === 'video';
  const [selectedStyle, setSelectedStyle] = useState<ImageStyle>(
    isVideo ? 'photoreal' : 'fairytale',
  );
  return (
    <Sheet title="Choose a style" onDismiss={onDismiss}>
      <View role="radiogroup" className="-mx-2 mb-1 flex-row">
        {IMAGE_STYLES.map(style => (
          <PictureOption
            key={style}
            {...STYLE_LABELS[style]}
            isSelected={style === selectedStyle}
            onPress={() => setSelectedStyle(style)}
          >
            <StyleSample imageStyle={style} />
          </PictureOption>
        ))}
      </View>
      <QuotaButton
        quota={isVideo ? 'videos' : 'images'}
        label={isVideo ? 'Create video' : 'Create image'}
        icon="sparkles"
        onPress={() => onConfirm(selectedStyle)}
      />
    </Sheet>
  );
}
