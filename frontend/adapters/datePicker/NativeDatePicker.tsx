import DateTimePicker from '@react-native-community/datetimepicker';
import {MIN_DREAM_DATE} from '@moonwake/contracts/dreamRequests';
import {useState, type ReactElement} from 'react';
import {Platform} from 'react-native';

import Dialog from '@/components/common/Dialog';
import {useTheme} from '@/hooks/useTheme';
import {formatIsoDate, parseIsoDate} from '@/utils/dates';

import type {DatePickerProps} from './types';

export default function NativeDatePicker({
  date,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const {colors, scheme} = useTheme();
  const [selectedDate, setSelectedDate] = useState(date);
  const dateProps = {
    value: parseIsoDate(selectedDate),
    minimumDate: parseIsoDate(MIN_DREAM_DATE),
    maximumDate: parseIsoDate(maximumDate),
  };

  // Android's picker is a system dialog. The iOS picker is an inline view.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...dateProps}
        onValueChange={(_event, value) => onSelect(formatIsoDate(value))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog
      title="When was this dream?"
      confirmLabel="Done"
      hasWideContent
      onConfirm={() => onSelect(selectedDate)}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        {...dateProps}
        display="inline"
        accentColor={colors.primary}
        themeVariant={scheme}
        onValueChange={(_event, value) => setSelectedDate(formatIsoDate(value))}
      />
    </Dialog>
  );
}
