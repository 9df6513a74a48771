import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {View} from 'react-native';

import Touchable from '@/components/common/Touchable';
import {SHEET_RADIUS} from '@/constants/layout';
import {useTheme} from '@/hooks/useTheme';

type Props = {
  sheetRef: RefObject<BottomSheet | null>;
  collapsedHeight: number;
  /** A change scrolls the content to its top. */
  contentKey?: string;
  children: ReactNode;
};

export default function MapSheet({
  sheetRef,
  collapsedHeight,
  contentKey,
  children,
}: Props): ReactElement {
  const {colors} = useTheme();
  const [snapIndex, setSnapIndex] = useState(0);
  const snapPoints = useMemo(() => [collapsedHeight, '98%'], [collapsedHeight]);
  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      accessible={false}
      animateOnMount={false}
      enableDynamicSizing={false}
      handleComponent={null}
      backgroundStyle={{
        backgroundColor: colors.surface,
        borderRadius: SHEET_RADIUS,
      }}
      onChange={setSnapIndex}
    >
      <BottomSheetScrollView key={contentKey} style={{marginTop: 24}}>
        <View className="gap-3 px-5 pb-7">{children}</View>
      </BottomSheetScrollView>
      <Touchable
        aria-label={snapIndex === 0 ? 'Expand the list' : 'Collapse the list'}
        className="absolute top-0 h-11 w-24 items-center self-center pt-2.5"
        onPress={() => sheetRef.current?.snapToIndex(snapIndex === 0 ? 1 : 0)}
      >
        <View className="h-1 w-9 rounded-full bg-onSurfaceVariant opacity-50" />
      </Touchable>
    </BottomSheet>
  );
}
