import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import NavigationBar from '@/components/common/NavigationBar';
import PageTitle from '@/components/common/PageTitle';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import ProfileFields from '@/components/profile/ProfileFields';
import {useProfileForm} from '@/hooks/profile/useProfileForm';
import {useUser} from '@/hooks/useAccount';
import {navigateBack} from '@/utils/navigation';

export default function NameRoute(): ReactElement {
  const {email} = useUser();
  const form = useProfileForm(navigateBack);
  return (
    <Screen>
      <NavigationBar />
      <ScrollPage
        footer={
          <Button
            label="Save"
            isBusy={form.isSubmitting}
            onPress={form.submitProfile}
          />
        }
      >
        <PageTitle
          title="Name and country"
          description={`Signed in as ${email}. Nobody else sees your address.`}
        />
        <ProfileFields form={form} />
      </ScrollPage>
    </Screen>
  );
}
