import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import NavigationBar from '@/components/common/NavigationBar';
import PageTitle from '@/components/common/PageTitle';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import {useProfileForm} from '@/hooks/profile/useProfileForm';
import {useRuntime} from '@/hooks/useRuntime';

import ProfileFields from './ProfileFields';

export default function WelcomeScreen(): ReactElement {
  const {sessionStore} = useRuntime();
  const form = useProfileForm();
  return (
    <Screen>
      <NavigationBar onLeave={() => void sessionStore.getState().signOut()} />
      <ScrollPage
        footer={
          <Button
            label="Continue"
            isBusy={form.isSubmitting}
            onPress={form.submitProfile}
          />
        }
      >
        <PageTitle
          title="What should we call you?"
          description="It doesn’t have to be your real name, and you can change it later. Your dreams start out private."
        />
        <ProfileFields form={form} />
      </ScrollPage>
    </Screen>
  );
}
