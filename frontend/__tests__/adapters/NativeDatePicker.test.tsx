import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import NativeDatePicker from '@/adapters/datePicker/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

it('reports the local calendar date of a late-evening value', () => {
  const onSelect = jest.fn();
  render(
    <NativeDatePicker
      date="2026-03-14"
      maximumDate="2026-03-15"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />,
    {wrapper: PaperProvider},
  );

  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date(2026, 2, 1, 23, 30),
  );
  // Android's own dialog has the confirm button.
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByText('Done'));
  }

  expect(onSelect.mock.calls).toEqual([['2026-03-01']]);
});
