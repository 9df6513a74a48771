import {foldText} from '@moonwake/contracts/text';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SCREEN_MARGIN} from '@/constants/layout';
import {parseSearchTerms} from '@/utils/textSearch';

import EmptyState from './EmptyState';
import OptionRow from './OptionRow';
import PageTitle from './PageTitle';
import SearchField from './SearchField';

type Props = {
  title: string;
  description?: string;
  searchLabel: string;
  options: {value: string; label: string; keywords?: string}[];
  selectedValue: string | null;
  onSelect: (value: string) => void;
};

export default function SearchableOptions({
  title,
  description,
  searchLabel,
  options,
  selectedValue,
  onSelect,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const terms = parseSearchTerms(query);
  const matchingOptions = options.filter(({label, keywords = ''}) =>
    terms.every(term => foldText(`${label} ${keywords}`).includes(term)),
  );

  return (
    <>
      <View className="gap-3 px-5 pb-1">
        <PageTitle title={title} description={description} />
        <SearchField
          label={searchLabel}
          query={query}
          onChangeQuery={setQuery}
        />
      </View>
      <FlashList
        data={[
          ...matchingOptions.filter(({value}) => value === selectedValue),
          ...matchingOptions.filter(({value}) => value !== selectedValue),
        ]}
        keyExtractor={({value}) => value}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
        renderItem={({item}) => (
          <OptionRow
            label={item.label}
            isSelected={item.value === selectedValue}
            onPress={() => onSelect(item.value)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No matches"
            message="Check the spelling, or try the English name."
          />
        }
      />
    </>
  );
}
