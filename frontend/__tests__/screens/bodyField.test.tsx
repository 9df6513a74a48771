import {fireEvent, render, screen} from '@testing-library/react-native';

import BodyField from '@/components/editor/BodyField';

const TRANSCRIPT = 'Then the tide came in.';

let onChange;

beforeEach(() => {
  jest.useFakeTimers();
  onChange = jest.fn();
  render(<BodyField body="A boa" onChange={onChange} />);
  screen.rerender(
    <BodyField body={`A boa\n\n${TRANSCRIPT}`} onChange={onChange} />,
  );
});

function reportNativeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your dream'), text);
  return onChange.mock.lastCall[0];
}

it('keeps a transcript when a keystroke was in flight as it arrived', () => {
  expect(reportNativeText('A boat')).toBe(`A boat\n\n${TRANSCRIPT}`);
});

it('does not repeat a transcript that is edited at once', () => {
  expect(reportNativeText('A boa\n\nThen the tide came in')).toBe(
    'A boa\n\nThen the tide came in',
  );
});

it('lets the user delete the transcript afterwards', () => {
  jest.advanceTimersByTime(1000);

  expect(reportNativeText('A boa')).toBe('A boa');
});
