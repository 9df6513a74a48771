import {useState, type ReactElement} from 'react';

import CalendarPage from '@/components/calendar/CalendarPage';
import IconButton from '@/components/common/IconButton';
import IndexTabs, {type IndexTab} from '@/components/common/IndexTabs';
import Screen from '@/components/common/Screen';
import TabHeader from '@/components/common/TabHeader';
import InsightsPage from '@/components/insights/InsightsPage';
import DreamList from '@/components/journal/DreamList';
import EmptyJournal from '@/components/journal/EmptyJournal';
import JournalSearch from '@/components/journal/JournalSearch';
import JournalStatus from '@/components/journal/JournalStatus';
import {useJobPolling} from '@/hooks/generation/useJobPolling';
import {useListedRecords} from '@/hooks/journal/useRecords';

type JournalPage = 'dreams' | 'calendar' | 'insights';

const DEFAULT_INSIGHTS_DAY_COUNT = 30;

const TABS: IndexTab<JournalPage>[] = [
  {value: 'dreams', label: 'Dreams', pageColor: 'surfaceVariant'},
  {value: 'calendar', label: 'Calendar', pageColor: 'surface'},
  {value: 'insights', label: 'Insights', pageColor: 'surfaceVariant'},
];

export default function JournalRoute(): ReactElement {
  const records = useListedRecords();
  const [page, setPage] = useState<JournalPage>('dreams');
  const [query, setQuery] = useState<string | null>(null);
  const [dayCount, setDayCount] = useState(DEFAULT_INSIGHTS_DAY_COUNT);
  useJobPolling(records);

  if (query !== null) {
    return (
      <Screen>
        <JournalSearch
          records={records}
          query={query}
          onChangeQuery={setQuery}
          onClose={() => setQuery(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader title="Journal">
        <IconButton
          icon="search-outline"
          label="Search"
          onPress={() => setQuery('')}
        />
      </TabHeader>
      <IndexTabs tabs={TABS} selectedValue={page} onSelect={setPage} />
      {page === 'dreams' && (
        <DreamList
          records={records}
          header={<JournalStatus records={records} />}
          emptyContent={<EmptyJournal />}
        />
      )}
      {page === 'calendar' && <CalendarPage records={records} />}
      {page === 'insights' && (
        <InsightsPage
          records={records}
          dayCount={dayCount}
          onChangeDayCount={setDayCount}
          onSearch={label => setQuery(`#${label}`)}
        />
      )}
    </Screen>
  );
}
