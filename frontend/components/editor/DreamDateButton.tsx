import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import ChipButton from '@/components/common/ChipButton';
import {useRuntime} from '@/hooks/useRuntime';
import {formatIsoDate, formatShortDate} from '@/utils/dates';

type Props = {dreamDate: string; onChange: (dreamDate: string) => void};

export default function DreamDateButton({
  dreamDate,
  onChange,
}: Props): ReactElement {
  const {DatePicker} = useRuntime().adapters;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = formatShortDate(dreamDate);

  function handleSelect(date: string): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <View className="shrink pr-2.5">
      <ChipButton
        label={label}
        icon="calendar-outline"
        accessibilityLabel={`Dream date, ${label}`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          date={dreamDate}
          maximumDate={formatIsoDate(new Date())}
          onSelect={handleSelect}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
