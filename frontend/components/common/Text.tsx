import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';

import type {ColorName} from '@/constants/colors';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import {useTheme} from '@/hooks/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
};

export default function Text({
  variant = 'body',
  weight,
  color = 'onSurface',
  style,
  ...textProps
}: Props): ReactElement {
  const {colors} = useTheme();
  const definition = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={definition.maxScale}
      {...textProps}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[weight ?? definition.weight],
          fontSize: definition.size,
          lineHeight: definition.lineHeight,
          letterSpacing: definition.tracking,
        },
        style,
      ]}
    />
  );
}
