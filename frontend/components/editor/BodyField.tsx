import {MAX_BODY_LENGTH} from '@moonwake/contracts/limits';
import {countCharacters} from '@moonwake/contracts/text';
import {useState, type ReactElement, type ReactNode} from 'react';
import {TextInput} from 'react-native';

import Card from '@/components/common/Card';
import Field from '@/components/common/Field';
import Text from '@/components/common/Text';
import {FONT_FAMILIES, TEXT_VARIANTS} from '@/constants/typography';
import {useBodyInput} from '@/hooks/editor/useBodyInput';
import {useTheme} from '@/hooks/useTheme';
import {formatCount} from '@/utils/formatCount';

const MIN_INPUT_HEIGHT = 116;
const COUNTER_THRESHOLD = 500;

function getLengthHint(body: string): string | null {
  const remainingCount = MAX_BODY_LENGTH - countCharacters(body);
  if (remainingCount < 0) {
    return `${formatCount(-remainingCount, 'character')} over the limit. Save it, and you can split it into two dreams.`;
  }
  return remainingCount <= COUNTER_THRESHOLD
    ? `${formatCount(remainingCount, 'character')} left`
    : null;
}

type Props = {
  body: string;
  error?: string;
  children: ReactNode;
  onChange: (body: string) => void;
};

export default function BodyField({
  body,
  error,
  children,
  onChange,
}: Props): ReactElement {
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const handleChangeText = useBodyInput(body, onChange);
  const lengthHint = getLengthHint(body);
  return (
    <Field error={error}>
      <Card
        className={`gap-2 border-2 px-3.5 py-3 ${isFocused ? 'border-primary' : 'border-surface'}`}
      >
        <TextInput
          aria-label="Your dream"
          multiline
          // The page scrolls instead, so it can keep the caret above the keyboard.
          scrollEnabled={false}
          placeholder="Type it here, or tap the microphone and talk."
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={TEXT_VARIANTS.dream.maxScale}
          value={body}
          style={{
            minHeight: MIN_INPUT_HEIGHT,
            padding: 0,
            color: colors.onSurface,
            fontFamily: FONT_FAMILIES.regular,
            fontSize: TEXT_VARIANTS.dream.size,
            lineHeight: TEXT_VARIANTS.dream.lineHeight,
            textAlignVertical: 'top',
          }}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {lengthHint !== null && (
          <Text variant="caption" color="warning">
            {lengthHint}
          </Text>
        )}
        {children}
      </Card>
    </Field>
  );
}
