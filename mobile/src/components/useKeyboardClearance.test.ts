import { renderHook } from '@testing-library/react-native';
import { setWindowSize } from '../../test/windowSize';
import { size } from '../theme/tokens';
import { useKeyboardClearance } from './useKeyboardClearance';

test('in portrait the button under the input stays above the keyboard', () => {
  setWindowSize(390, 844);
  expect(renderHook(useKeyboardClearance).result.current).toBeGreaterThan(size.button);
});

test('in landscape the input stays between the header and the keyboard', () => {
  const [windowHeight, keyboardHeight] = [390, 209];
  setWindowSize(844, windowHeight);
  const clearance = renderHook(useKeyboardClearance).result.current;
  const inputTop = windowHeight - keyboardHeight - clearance - size.button;
  expect(inputTop).toBeGreaterThanOrEqual(size.header);
});
