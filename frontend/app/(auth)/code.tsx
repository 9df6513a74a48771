import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@moonwake/contracts/limits';
import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import NavigationBar from '@/components/common/NavigationBar';
import PageTitle from '@/components/common/PageTitle';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import StatusLine from '@/components/common/StatusLine';
import TextField from '@/components/common/TextField';
import {FONT_FAMILIES} from '@/constants/typography';
import {useCodeForm} from '@/hooks/auth/useCodeForm';

export default function CodeRoute(): ReactElement {
  const {email} = useLocalSearchParams<{email: string}>();
  const form = useCodeForm(email);
  return (
    <Screen>
      <NavigationBar />
      <ScrollPage
        footer={
          <Button
            label="Sign in"
            isDisabled={!form.canSubmit}
            isBusy={form.isSubmitting}
            onPress={form.submitCode}
          />
        }
      >
        <PageTitle
          title="Check your e-mail"
          description={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_TTL_MINUTES} minutes.`}
        />
        <TextField
          label="Code"
          value={form.code}
          error={form.codeError}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          contentStyle={{
            fontFamily: FONT_FAMILIES.bold,
            fontSize: 24,
            letterSpacing: 8,
          }}
          onChangeText={form.changeCode}
          onSubmitEditing={form.submitCode}
        />
        <RequestErrorNotice
          error={form.requestError}
          onRetry={form.retryRequest}
        />
        {form.hasResent && (
          <StatusLine icon="mail-outline" message="A new code is on its way." />
        )}
        <Button
          label="Send a new code"
          variant="text"
          isBusy={form.isResending}
          onPress={form.resendCode}
        />
      </ScrollPage>
    </Screen>
  );
}
