import type {ReactElement} from 'react';

import Chip, {type ChipProps} from './Chip';
import Touchable from './Touchable';

type Props = ChipProps & {accessibilityLabel?: string; onPress: () => void};

export default function ChipButton({
  accessibilityLabel,
  onPress,
  ...chipProps
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? chipProps.label}
      className="min-h-11 max-w-full justify-center"
      onPress={onPress}
    >
      <Chip size="large" {...chipProps} />
    </Touchable>
  );
}
