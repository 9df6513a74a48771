import type {ReactElement} from 'react';
import {TextInput, type TextInputProps} from 'react-native-paper';

import {BUTTON_HEIGHT, CARD_RADIUS} from '@/constants/layout';
import {TEXT_VARIANTS} from '@/constants/typography';
import {useTheme} from '@/hooks/useTheme';

import Field from './Field';

type Props = Omit<TextInputProps, 'label' | 'error' | 'mode' | 'style'> & {
  label: string;
  /** Screen readers still announce a hidden label. */
  isLabelHidden?: boolean;
  error?: string;
};

export default function TextField({
  label,
  isLabelHidden,
  error,
  ...inputProps
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <Field label={isLabelHidden ? undefined : label} error={error}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={error !== undefined}
        placeholderTextColor={colors.onSurfaceVariant}
        outlineStyle={{borderRadius: CARD_RADIUS}}
        style={{
          backgroundColor: colors.surface,
          fontSize: TEXT_VARIANTS.dream.size,
          height: BUTTON_HEIGHT,
        }}
        {...inputProps}
      />
    </Field>
  );
}
