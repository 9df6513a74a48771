import Slider from '@react-native-community/slider';
import type {RatingName} from '@moonwake/contracts/dream';
import {MAX_RATING, MIN_RATING} from '@moonwake/contracts/limits';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import {MIN_TARGET_SIZE} from '@/constants/layout';
import {RATING_LABELS} from '@/constants/ratings';
import {useTheme} from '@/hooks/useTheme';
import {playSelectionHaptic} from '@/utils/haptics';

const MIDDLE_RATING = 3;
const THUMB_SIZE = 20;

type Props = {
  name: RatingName;
  rating: number | null;
  onChange: (rating: number | null) => void;
};

export default function RatingSlider({
  name,
  rating,
  onChange,
}: Props): ReactElement {
  const {colors} = useTheme();
  const {label, stepLabels} = RATING_LABELS[name];
  const isRated = rating !== null;
  const valueLabel = isRated ? stepLabels[rating - MIN_RATING] : 'Not rated';

  function handleValue(value: number): void {
    if (value !== rating) {
      playSelectionHaptic();
      onChange(value);
    }
  }

  return (
    <View>
      <View className="flex-row items-center justify-between">
        <Text variant="small" weight="semibold">
          {label}
        </Text>
        <Touchable
          aria-label={`Clear ${label.toLowerCase()}`}
          disabled={!isRated}
          hitSlop={{top: 20, bottom: 6, left: 12, right: 16}}
          className="flex-row items-center gap-1"
          onPress={() => onChange(null)}
        >
          <Text variant="small" color="onSurfaceVariant">
            {valueLabel}
          </Text>
          {isRated && (
            <Icon name="close-circle" size={16} color="onSurfaceVariant" />
          )}
        </Touchable>
      </View>
      <View className="-my-1.5 justify-center">
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{text: valueLabel}}
          minimumValue={MIN_RATING}
          maximumValue={MAX_RATING}
          step={1}
          tapToSeek
          value={rating ?? MIDDLE_RATING}
          thumbSize={THUMB_SIZE}
          thumbTintColor={isRated ? colors.primary : colors.surface}
          minimumTrackTintColor={
            isRated ? colors.primary : colors.outlineVariant
          }
          maximumTrackTintColor={colors.outlineVariant}
          style={{height: MIN_TARGET_SIZE}}
          // A change to the middle value of an unrated slider is the reset itself.
          onValueChange={value =>
            (isRated || value !== MIDDLE_RATING) && handleValue(value)
          }
          // A touch on the middle step changes no value but must still rate.
          onSlidingComplete={handleValue}
        />
        {!isRated && (
          <View
            pointerEvents="none"
            className="absolute z-10 h-5 w-5 self-center rounded-full border-2 border-onSurfaceVariant bg-surface"
          />
        )}
      </View>
    </View>
  );
}
