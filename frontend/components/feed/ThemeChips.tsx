import type {ReactElement} from 'react';
import {View} from 'react-native';

import Chip from '@/components/common/Chip';

type Props = {themes: string[]};

export default function ThemeChips({themes}: Props): ReactElement | null {
  return themes.length > 0 ? (
    <View className="flex-row flex-wrap gap-1.5">
      {themes.map(theme => (
        <Chip key={theme} label={theme} />
      ))}
    </View>
  ) : null;
}
