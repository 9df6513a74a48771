import {useRef, useState, type ReactElement} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import Text from '@/components/common/Text';
import type {ReadyMediaItem} from '@/utils/mediaItems';

import ViewerPage from './ViewerPage';

type Props = {
  items: ReadyMediaItem[];
  pageIndex: number;
  onChangePage: (pageIndex: number) => void;
};

export default function ViewerPager({
  items,
  pageIndex,
  onChangePage,
}: Props): ReactElement {
  const {width} = useWindowDimensions();
  const listRef = useRef<FlatList<ReadyMediaItem>>(null);
  const [initialIndex] = useState(pageIndex);
  const [height, setHeight] = useState(0);

  function showPage(index: number): void {
    onChangePage(index);
    listRef.current?.scrollToIndex({index, animated: false});
  }

  return (
    <>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={items}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: width * index,
        })}
        style={{flex: 1}}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        onScroll={({nativeEvent}) =>
          onChangePage(
            Math.max(0, Math.round(nativeEvent.contentOffset.x / width)),
          )
        }
        renderItem={({item, index}) => (
          <View className="overflow-hidden" style={{width, height}}>
            <ViewerPage item={item} isVisible={index === pageIndex} />
          </View>
        )}
      />
      <View className="h-16 flex-row items-center justify-center gap-4">
        {items.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label="Previous"
              isDisabled={pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
            <Text aria-live="polite" variant="small" color="onSurfaceVariant">
              {pageIndex + 1} of {items.length}
            </Text>
            <IconButton
              icon="chevron-forward"
              label="Next"
              isDisabled={pageIndex === items.length - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          </>
        )}
      </View>
    </>
  );
}
