import type {ReactElement} from 'react';
import {View} from 'react-native';

import TextLink from '@/components/common/TextLink';
import {useLegalPages} from '@/hooks/useLegalPages';

export default function LegalLinks(): ReactElement {
  const {openTerms, openPrivacyPolicy} = useLegalPages();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5">
      <TextLink label="Terms" color="onSurfaceVariant" onPress={openTerms} />
      <TextLink
        label="Privacy Policy"
        color="onSurfaceVariant"
        onPress={openPrivacyPolicy}
      />
    </View>
  );
}
