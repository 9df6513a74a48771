import {MIN_DREAM_DATE} from '@moonwake/contracts/dreamRequests';
import {useRef, type ReactElement} from 'react';

import type {DatePickerProps} from '@/adapters/datePicker/types';
import Dialog from '@/components/common/Dialog';
import {CARD_RADIUS} from '@/constants/layout';
import {FONT_FAMILIES} from '@/constants/typography';
import {useTheme} from '@/hooks/useTheme';

export default function BrowserDatePicker({
  date,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const {colors, scheme} = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function handleConfirm(): void {
    if (inputRef.current?.reportValidity()) {
      onSelect(inputRef.current.value);
    }
  }

  return (
    <Dialog
      title="When was this dream?"
      confirmLabel="Done"
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    >
      <input
        ref={inputRef}
        type="date"
        aria-label="Date"
        required
        defaultValue={date}
        min={MIN_DREAM_DATE}
        max={maximumDate}
        style={{
          alignSelf: 'stretch',
          margin: '16px 24px 0',
          padding: 14,
          border: `1px solid ${colors.outlineVariant}`,
          borderRadius: CARD_RADIUS,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme: scheme,
          fontFamily: FONT_FAMILIES.regular,
        }}
      />
    </Dialog>
  );
}
