import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Keyboard, ScrollView, View} from 'react-native';
import {Dialog as PaperDialog, Portal} from 'react-native-paper';

import {SHEET_RADIUS} from '@/constants/layout';

import Button from './Button';
import Text from './Text';

type Props = {
  title: string;
  message?: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Removes the side margins, for content such as the iOS calendar. */
  hasWideContent?: boolean;
  children?: ReactNode;
  onConfirm: () => void;
  onDismiss: () => void;
};

/** The dialog is open while it is mounted. */
export default function Dialog({
  title,
  message,
  confirmLabel,
  dismissLabel = 'Cancel',
  isDestructive,
  isBusy,
  hasWideContent,
  children,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <PaperDialog
        visible
        onDismiss={onDismiss}
        style={{
          borderRadius: SHEET_RADIUS,
          maxHeight: '96%',
          marginHorizontal: hasWideContent ? 0 : 24,
        }}
      >
        <ScrollView bounces={false}>
          <View className="gap-2 px-6">
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="onSurfaceVariant">{message}</Text>
            )}
          </View>
          <View className="items-center">{children}</View>
          <View className="gap-2.5 p-6">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button
              label={dismissLabel}
              variant="outline"
              onPress={onDismiss}
            />
          </View>
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}
