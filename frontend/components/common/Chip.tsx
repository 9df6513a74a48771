import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon, {type IconName} from './Icon';
import MatchedText from './MatchedText';

const TONES = {
  neutral: {className: 'bg-surfaceVariant', color: 'onSurface'},
  warning: {className: 'bg-warningContainer', color: 'warning'},
} as const;

export type ChipProps = {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  size?: 'small' | 'large';
  searchTerms?: string[];
};

/** A label that is not interactive. `ChipButton` is the pressable form. */
export default function Chip({
  label,
  icon,
  tone = 'neutral',
  size = 'small',
  searchTerms,
}: ChipProps): ReactElement {
  const {className, color} = TONES[tone];
  const paddingClassName = size === 'large' ? 'px-3.5 py-2' : 'px-2.5 py-1';
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full ${paddingClassName} ${className}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <MatchedText
        text={label}
        terms={searchTerms}
        variant={size === 'large' ? 'small' : 'caption'}
        weight="semibold"
        color={color}
        numberOfLines={1}
      />
    </View>
  );
}
