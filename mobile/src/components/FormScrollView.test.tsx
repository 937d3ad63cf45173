import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput, type MeasureLayoutOnSuccessCallback } from 'react-native';
import { KeyboardEvents, type KeyboardEventData } from 'react-native-keyboard-controller';
import { FormScrollView } from './FormScrollView';

const INPUT_HEIGHT = 50;

/** Returns the calls of `scrollTo`. */
function showKeyboard({ inputTop, viewportHeight }: { inputTop: number; viewportHeight: number }) {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput') as jest.SpyInstance;
  getFocusedInput.mockReturnValue({
    measureLayout: (_: unknown, onSuccess: MeasureLayoutOnSuccessCallback) =>
      onSuccess(0, inputTop, 300, INPUT_HEIGHT),
  });
  render(<FormScrollView bottomOffset={100} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  jest.mocked(KeyboardEvents).addListener.mock.lastCall?.[1]({} as KeyboardEventData);
  return scrollTo.mock.calls;
}

test('scrolls to a covered input and the offset under it', () => {
  expect(showKeyboard({ inputTop: 200, viewportHeight: 180 })).toEqual([[{ y: 170 }]]);
});

test('never scrolls past the top of the input', () => {
  expect(showKeyboard({ inputTop: 200, viewportHeight: 80 })).toEqual([[{ y: 200 }]]);
});

test('does not scroll for a visible input', () => {
  expect(showKeyboard({ inputTop: 200, viewportHeight: 400 })).toEqual([]);
});
