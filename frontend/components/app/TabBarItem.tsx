import type {ReactElement} from 'react';

import Icon, {type IconName} from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';

export type TabDefinition = {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
};

type Props = {tab: TabDefinition; isSelected: boolean; onPress: () => void};

export default function TabBarItem({
  tab,
  isSelected,
  onPress,
}: Props): ReactElement {
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      className="min-h-14 flex-1 items-center justify-center py-1.5"
      onPress={onPress}
    >
      <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'regular'}
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
}
