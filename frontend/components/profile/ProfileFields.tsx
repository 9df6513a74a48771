import type {ReactElement} from 'react';
import {View} from 'react-native';

import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import TextField from '@/components/common/TextField';
import type {ProfileForm} from '@/hooks/profile/useProfileForm';

import CountryField from './CountryField';

type Props = {form: ProfileForm};

export default function ProfileFields({form}: Props): ReactElement {
  return (
    <View className="gap-4 pt-3">
      <TextField
        label="Display name"
        placeholder="A name or a nickname"
        value={form.displayName}
        error={form.displayNameError}
        autoCapitalize="none"
        autoCorrect={false}
        textContentType="nickname"
        returnKeyType="done"
        onChangeText={form.setDisplayName}
      />
      <CountryField
        country={form.country}
        error={form.countryError}
        onChange={form.setCountry}
      />
      <RequestErrorNotice
        error={form.requestError}
        onRetry={form.submitProfile}
      />
    </View>
  );
}
