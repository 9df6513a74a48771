import type {ReactElement} from 'react';
import {Button as PaperButton} from 'react-native-paper';

import {BUTTON_HEIGHT, MIN_TARGET_SIZE} from '@/constants/layout';
import {FONT_FAMILIES, TEXT_VARIANTS} from '@/constants/typography';
import {useTheme} from '@/hooks/useTheme';

import type {IconName} from './Icon';

const VARIANTS = {
  primary: {
    mode: 'contained',
    fillColor: 'inverseSurface',
    textColor: 'inverseOnSurface',
  },
  destructive: {mode: 'contained', fillColor: 'error', textColor: 'onPrimary'},
  outline: {mode: 'outlined', fillColor: undefined, textColor: 'onSurface'},
  text: {mode: 'text', fillColor: undefined, textColor: 'primary'},
} as const;

type Props = {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export default function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const {colors} = useTheme();
  const {mode, fillColor, textColor} = VARIANTS[variant];

  function handlePress(): void {
    if (!isBusy) {
      onPress();
    }
  }

  return (
    <PaperButton
      mode={mode}
      icon={icon}
      loading={isBusy}
      disabled={isDisabled}
      accessibilityLabel={label}
      buttonColor={fillColor && colors[fillColor]}
      textColor={colors[textColor]}
      maxFontSizeMultiplier={1.4}
      style={{borderRadius: BUTTON_HEIGHT / 2}}
      contentStyle={{
        minHeight: variant === 'text' ? MIN_TARGET_SIZE : BUTTON_HEIGHT,
      }}
      labelStyle={{
        fontFamily: FONT_FAMILIES.bold,
        fontSize: TEXT_VARIANTS.body.size,
      }}
      onPress={handlePress}
    >
      {label}
    </PaperButton>
  );
}
