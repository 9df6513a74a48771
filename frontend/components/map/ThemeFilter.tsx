import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import FilterChip from '@/components/common/FilterChip';
import {SCREEN_MARGIN} from '@/constants/layout';

type Props = {
  themes: string[];
  selectedTheme: string | null;
  onSelect: (theme: string | null) => void;
};

export default function ThemeFilter({
  themes,
  selectedTheme,
  onSelect,
}: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Theme">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{gap: 8, paddingHorizontal: SCREEN_MARGIN}}
      >
        {[null, ...themes].map(theme => (
          <FilterChip
            key={theme}
            label={theme ?? 'All themes'}
            isSelected={theme === selectedTheme}
            onPress={() => onSelect(theme)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
