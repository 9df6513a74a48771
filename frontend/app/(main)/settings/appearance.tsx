import type {ReactElement} from 'react';
import {View} from 'react-native';

import NavigationBar from '@/components/common/NavigationBar';
import OptionRow from '@/components/common/OptionRow';
import PageTitle from '@/components/common/PageTitle';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import {APPEARANCE_OPTIONS} from '@/constants/appearance';
import {usePreferences} from '@/hooks/usePreferences';

export default function AppearanceRoute(): ReactElement {
  const {appearance, updatePreferences} = usePreferences();
  return (
    <Screen>
      <NavigationBar />
      <ScrollPage>
        <PageTitle
          title="Appearance"
          description="Dark is gentler on your eyes in the middle of the night."
        />
        <View role="radiogroup">
          {APPEARANCE_OPTIONS.map(({value, label}) => (
            <OptionRow
              key={value}
              label={label}
              isSelected={value === appearance}
              onPress={() => updatePreferences({appearance: value})}
            />
          ))}
        </View>
      </ScrollPage>
    </Screen>
  );
}
