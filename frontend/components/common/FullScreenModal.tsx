import type {ReactElement, ReactNode} from 'react';
import {Modal} from 'react-native';

import ThemeVariables from '@/components/app/ThemeVariables';

type Props = {children: ReactNode; onDismiss: () => void};

/** The modal is open while it is mounted. */
export default function FullScreenModal({
  children,
  onDismiss,
}: Props): ReactElement {
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <ThemeVariables>{children}</ThemeVariables>
    </Modal>
  );
}
