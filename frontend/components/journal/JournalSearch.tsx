import {useIsFocused} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import SearchField from '@/components/common/SearchField';
import Text from '@/components/common/Text';
import {useJournalSearch} from '@/hooks/journal/useJournalSearch';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import type {DreamRecord} from '@/sync/record/types';
import {formatCount} from '@/utils/formatCount';

import DreamList from './DreamList';

type Props = {
  records: DreamRecord[];
  query: string;
  onChangeQuery: (query: string) => void;
  onClose: () => void;
};

export default function JournalSearch({
  records,
  query,
  onChangeQuery,
  onClose,
}: Props): ReactElement {
  const {terms, results} = useJournalSearch(records, query);
  useHardwareBack(onClose, useIsFocused());
  return (
    <>
      <View className="flex-row items-center gap-1 pb-3 pl-4 pr-1.5 pt-1">
        <View className="flex-1">
          <SearchField
            label="Search your dreams"
            query={query}
            autoFocus={query === ''}
            onChangeQuery={onChangeQuery}
          />
        </View>
        <Button label="Cancel" variant="text" onPress={onClose} />
      </View>
      <DreamList
        records={results}
        searchTerms={terms}
        header={
          results.length > 0 ? (
            <Text
              aria-live="polite"
              variant="small"
              color="onSurfaceVariant"
              className="pb-2.5"
            >
              {formatCount(results.length, 'dream')}
            </Text>
          ) : null
        }
        emptyContent={
          <View>
            <EmptyState
              icon="search-outline"
              title="No dreams found"
              message="Try a word from the title or the text, a tag or a theme."
            />
          </View>
        }
      />
    </>
  );
}
