import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import ListRow from '@/components/common/ListRow';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import ProfileHeader from '@/components/profile/ProfileHeader';
import SignOutRow from '@/components/profile/SignOutRow';
import {APPEARANCE_OPTIONS} from '@/constants/appearance';
import {useLegalPages} from '@/hooks/useLegalPages';
import {usePreferences} from '@/hooks/usePreferences';
import {formatDreamLanguage} from '@/utils/dreamLanguage';

export default function ProfileRoute(): ReactElement {
  const {appearance, dreamLanguage} = usePreferences();
  const {openTerms, openPrivacyPolicy} = useLegalPages();
  return (
    <Screen>
      <ScrollPage>
        <ProfileHeader />
        <View>
          <ListRow
            label="Name and country"
            onPress={() => router.navigate('/settings/name')}
          />
          <ListRow
            label="Appearance"
            value={
              APPEARANCE_OPTIONS.find(({value}) => value === appearance)?.label
            }
            onPress={() => router.navigate('/settings/appearance')}
          />
          <ListRow
            label="Dream language"
            value={formatDreamLanguage(dreamLanguage)}
            onPress={() => router.navigate('/settings/language')}
          />
          <ListRow label="Terms" onPress={openTerms} />
          <ListRow label="Privacy Policy" onPress={openPrivacyPolicy} />
          <SignOutRow />
        </View>
      </ScrollPage>
    </Screen>
  );
}
