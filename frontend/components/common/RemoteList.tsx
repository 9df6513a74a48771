import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {LIST_MARGIN} from '@/constants/layout';

import RefreshControl from './RefreshControl';
import RequestErrorNotice from './RequestErrorNotice';
import SkeletonCards from './SkeletonCards';

type Props<Item> = Omit<FlashListProps<Item>, 'data' | 'onRefresh'> & {
  /** Undefined until the first load succeeds. */
  items?: Item[];
  error: Error | null;
  emptyContent: ReactElement;
  onRefresh: () => Promise<unknown>;
};

/** A list of server data, with pull-to-refresh and its loading, empty and error states. */
export default function RemoteList<Item>({
  items,
  error,
  emptyContent,
  onRefresh,
  ...listProps
}: Props<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  const padding = {
    padding: LIST_MARGIN,
    paddingBottom: LIST_MARGIN + insets.bottom,
  };
  const scrollProps = {
    refreshControl: (
      <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />
    ),
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  } as const;
  const errorNotice = error && (
    <View className="pb-2.5">
      <RequestErrorNotice error={error} onRetry={handleRefresh} />
    </View>
  );

  if (!items || items.length === 0) {
    return (
      <ScrollView
        {...scrollProps}
        contentContainerStyle={{flexGrow: 1, ...padding}}
      >
        {errorNotice ?? (items ? emptyContent : <SkeletonCards />)}
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...scrollProps}
      data={items}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={padding}
      ListHeaderComponent={errorNotice}
      {...listProps}
    />
  );
}
