import type {ReactElement} from 'react';

import PasskeyErrorNotice from '@/components/auth/PasskeyErrorNotice';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import NavigationBar from '@/components/common/NavigationBar';
import PageTitle from '@/components/common/PageTitle';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import SkeletonCards from '@/components/common/SkeletonCards';
import PasskeyCard from '@/components/profile/PasskeyCard';
import {
  usePasskeyList,
  usePasskeyRegistration,
} from '@/hooks/profile/usePasskeys';

export default function PasskeysRoute(): ReactElement {
  const {data: passkeys, error, isPending, refetch} = usePasskeyList();
  const registration = usePasskeyRegistration();

  return (
    <Screen>
      <NavigationBar />
      <ScrollPage
        footer={
          <Button
            label="Add a passkey"
            isBusy={registration.isPending}
            onPress={() => registration.mutate()}
          />
        }
      >
        <PageTitle
          title="Passkeys"
          description="Sign in with your face or fingerprint instead of waiting for a code."
        />
        {registration.error ? (
          <PasskeyErrorNotice
            error={registration.error}
            title="Couldn’t add a passkey"
            message="This phone may already have one, or may need face or fingerprint unlock set up first."
            onRetry={() => registration.mutate()}
          />
        ) : (
          <RequestErrorNotice error={error} onRetry={() => void refetch()} />
        )}
        {isPending && <SkeletonCards cardCount={1} />}
        {passkeys?.length === 0 && (
          <EmptyState
            icon="finger-print"
            title="No passkeys yet"
            message="Add one below. Your face and fingerprint never leave your phone."
          />
        )}
        {passkeys?.map(passkey => (
          <PasskeyCard key={passkey.id} passkey={passkey} />
        ))}
      </ScrollPage>
    </Screen>
  );
}
