import type {ReactElement} from 'react';

import NavigationBar from '@/components/common/NavigationBar';
import Screen from '@/components/common/Screen';
import SearchableOptions from '@/components/common/SearchableOptions';
import {usePreferences} from '@/hooks/usePreferences';
import {listDreamLanguageOptions} from '@/utils/dreamLanguage';
import {navigateBack} from '@/utils/navigation';

export default function LanguageRoute(): ReactElement {
  const {dreamLanguage, updatePreferences} = usePreferences();

  function handleSelect(value: string): void {
    updatePreferences({dreamLanguage: value});
    navigateBack();
  }

  return (
    <Screen>
      <NavigationBar />
      <SearchableOptions
        title="Dream language"
        description="The language you speak when you record."
        searchLabel="Search languages"
        options={listDreamLanguageOptions()}
        selectedValue={dreamLanguage}
        onSelect={handleSelect}
      />
    </Screen>
  );
}
