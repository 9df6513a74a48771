import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useRef, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SHEET_RADIUS} from '@/constants/layout';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useTheme} from '@/hooks/useTheme';

import SheetBackdrop from './SheetBackdrop';
import Text from './Text';

type Props = {title: string; children: ReactNode; onDismiss: () => void};

/** A modal sheet that is sized to its content and open while it is mounted. */
export default function Sheet({
  title,
  children,
  onDismiss,
}: Props): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  useHardwareBack(() => sheetRef.current?.close());

  return (
    <Portal>
      <View aria-modal className="flex-1" onAccessibilityEscape={onDismiss}>
        <BottomSheet
          ref={sheetRef}
          // Otherwise screen readers treat the whole sheet as one element.
          accessible={false}
          enablePanDownToClose
          topInset={insets.top + SHEET_RADIUS}
          backdropComponent={SheetBackdrop}
          backgroundStyle={{
            backgroundColor: colors.surface,
            borderRadius: SHEET_RADIUS,
          }}
          handleIndicatorStyle={{
            backgroundColor: colors.onSurfaceVariant,
            opacity: 0.5,
            width: 36,
          }}
          onClose={onDismiss}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              className="gap-3 px-5 pt-2"
              style={{paddingBottom: insets.bottom + 20}}
            >
              <Text role="heading" variant="subtitle">
                {title}
              </Text>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}
