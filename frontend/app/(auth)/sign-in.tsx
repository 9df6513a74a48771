import type {ReactElement} from 'react';
import {View} from 'react-native';

import LegalLinks from '@/components/auth/LegalLinks';
import PasskeyErrorNotice from '@/components/auth/PasskeyErrorNotice';
import Wordmark from '@/components/auth/Wordmark';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import Text from '@/components/common/Text';
import TextField from '@/components/common/TextField';
import {useEmailForm} from '@/hooks/auth/useEmailForm';
import {usePasskeySignIn} from '@/hooks/auth/usePasskeySignIn';

export default function SignInRoute(): ReactElement {
  const form = useEmailForm();
  const passkeySignIn = usePasskeySignIn();
  return (
    <Screen>
      <ScrollPage hasButtonBelowField>
        <View className="grow justify-center pb-[16%] pt-4">
          <Wordmark />
        </View>
        {form.hasSessionExpired && (
          <Notice
            tone="info"
            title="Please sign in again"
            message="Dreams that haven’t synced are kept on this phone."
          />
        )}
        <RequestErrorNotice
          error={form.requestError}
          onRetry={form.submitEmail}
        />
        <PasskeyErrorNotice
          error={passkeySignIn.error}
          title="No passkey worked"
          message="Sign in with a code, then add a passkey in Profile."
          onRetry={() => passkeySignIn.mutate()}
        />
        <TextField
          label="E-mail"
          placeholder="you@example.com"
          value={form.email}
          error={form.emailError}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onChangeText={form.changeEmail}
          onSubmitEditing={form.submitEmail}
        />
        <Button
          label="Send me a code"
          isBusy={form.isSubmitting}
          onPress={form.submitEmail}
        />
        <Button
          label="Sign in with a passkey"
          variant="outline"
          icon="finger-print"
          isBusy={passkeySignIn.isPending}
          onPress={() => passkeySignIn.mutate()}
        />
        <View className="-mb-3 pt-1">
          <Text
            variant="caption"
            color="onSurfaceVariant"
            className="-mb-2 text-center"
          >
            By continuing you accept our
          </Text>
          <LegalLinks />
        </View>
      </ScrollPage>
    </Screen>
  );
}
