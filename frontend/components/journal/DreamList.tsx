import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import RefreshControl from '@/components/common/RefreshControl';
import DeleteDreamDialog from '@/components/dream/DeleteDreamDialog';
import {LIST_MARGIN} from '@/constants/layout';
import {useJournalRefresh} from '@/hooks/journal/useJournalRefresh';
import type {DreamRecord} from '@/sync/record/types';

import DreamListItem from './DreamListItem';

type Props = {
  records: DreamRecord[];
  searchTerms?: string[];
  header: ReactElement | null;
  emptyContent: ReactElement;
};

export default function DreamList({
  records,
  searchTerms,
  header,
  emptyContent,
}: Props): ReactElement {
  const {isRefreshing, refreshJournal} = useJournalRefresh();
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshControl: (
      <RefreshControl refreshing={isRefreshing} onRefresh={refreshJournal} />
    ),
  } as const;

  return (
    <View className="flex-1 bg-surfaceVariant">
      {records.length === 0 ? (
        <ScrollView
          {...scrollProps}
          contentContainerStyle={{flexGrow: 1, padding: LIST_MARGIN}}
        >
          {header}
          {emptyContent}
        </ScrollView>
      ) : (
        <FlashList
          {...scrollProps}
          testID="dream-list"
          data={records}
          keyExtractor={({id}) => id}
          // By default a dream added at the top would stay scrolled out of view.
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={{padding: LIST_MARGIN}}
          ListHeaderComponent={header}
          renderItem={({item}) => (
            <DreamListItem
              record={item}
              searchTerms={searchTerms}
              onDelete={setDeletingId}
            />
          )}
        />
      )}
      {deletingId !== null && (
        <DeleteDreamDialog
          dreamId={deletingId}
          onDismiss={() => setDeletingId(null)}
        />
      )}
    </View>
  );
}
