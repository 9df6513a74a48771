import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import LegalLinks from '@/components/auth/LegalLinks';
import ListRow from '@/components/common/ListRow';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import NotificationsRow from '@/components/profile/NotificationsRow';
import PlanCard from '@/components/profile/PlanCard';
import FriendsRow from '@/components/friends/FriendsRow';
import ModerationRow from '@/components/moderation/ModerationRow';
import FacePhotoRow from '@/components/face/FacePhotoRow';
import ProfileHeader from '@/components/profile/ProfileHeader';
import SignOutRow from '@/components/profile/SignOutRow';
import RecapsRow from '@/components/recaps/RecapsRow';
import {APPEARANCE_OPTIONS} from '@/constants/appearance';
import {usePasskeyList} from '@/hooks/profile/usePasskeys';
import {usePreferences} from '@/hooks/usePreferences';
import {formatDreamLanguage} from '@/utils/dreamLanguage';

export default function ProfileRoute(): ReactElement {
  const {appearance, dreamLanguage} = usePreferences();
  const {data: passkeys} = usePasskeyList();
  return (
    <Screen>
      <ScrollPage>
        <ProfileHeader />
        <PlanCard />
        <View>
          <FriendsRow />
          <RecapsRow />
          <ModerationRow />
          <FacePhotoRow />
          <ListRow
            label="Name and country"
            onPress={() => router.navigate('/settings/name')}
          />
          <NotificationsRow />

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
          <ListRow
            label="Passkeys"
            value={passkeys && String(passkeys.length || 'None')}
            onPress={() => router.navigate('/settings/passkeys')}
          />
          <ListRow
            label="Your data"
            onPress={() => router.navigate('/settings/data')}
          />
          <SignOutRow />
        </View>
        <LegalLinks />
      </ScrollPage>
    </Screen>
  );
}
