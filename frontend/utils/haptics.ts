import * as Haptics from 'expo-haptics';

import {ignoreError} from './ignoreError';

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(
    ignoreError,
  );
}
