import BottomSheet, {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import DreamCard from '@/components/journal/DreamCard';
import {openRecord} from '@/components/journal/openRecord';
import {LIST_MARGIN, SHEET_RADIUS} from '@/constants/layout';
import {useTheme} from '@/hooks/useTheme';
import type {DreamRecord} from '@/sync/record/types';
import {formatLongDate} from '@/utils/dates';

type Props = {date: string; records: DreamRecord[]; collapsedHeight: number};

export default function DaySheet({
  date,
  records,
  collapsedHeight,
}: Props): ReactElement {
  const {colors} = useTheme();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight, '97%'], [collapsedHeight]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      handleComponent={null}
      backgroundStyle={{
        backgroundColor: colors.surfaceVariant,
        borderRadius: SHEET_RADIUS,
      }}
      onChange={index => setIsExpanded(index === 1)}
    >
      <Touchable
        aria-expanded={isExpanded}
        className="items-center gap-2.5 pb-3 pt-2.5"
        onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
      >
        <View className="h-1 w-9 rounded-full bg-onSurfaceVariant opacity-50" />
        <Text weight="semibold">{formatLongDate(date)}</Text>
      </Touchable>
      <BottomSheetFlatList
        data={records}
        keyExtractor={({id}) => id}
        contentContainerStyle={{
          gap: 10,
          paddingHorizontal: LIST_MARGIN,
          paddingBottom: 28,
        }}
        renderItem={({item}) => (
          <DreamCard record={item} onPress={() => openRecord(item)} />
        )}
        ListEmptyComponent={
          <Text color="onSurfaceVariant" className="text-center">
            No dreams on this night.
          </Text>
        }
      />
    </BottomSheet>
  );
}
