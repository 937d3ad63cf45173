import { render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { setWindowSize } from '../../test/windowSize';
import { i18n } from '../i18n/i18n';
import { FormScrollView } from './FormScrollView';
import { Sheet } from './Sheet';

/** Returns the sheet's scroll view. */
function renderSheet({ keyboardHeight = 0, sideInset = 0, isDialog = false }) {
  jest.useFakeTimers();
  jest.mocked(useKeyboardState).mockReturnValue(keyboardHeight);
  const sheet = { phase: 'open', close: jest.fn(), handleModalDismiss: jest.fn() } as const;
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: sideInset, right: sideInset }}>
        <Sheet isDialog={isDialog} sheet={sheet} title="Rename" footer={<Text>Save</Text>} />
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  return screen.UNSAFE_getByType(FormScrollView);
}

test('the footer is fixed above a keyboard in portrait', () => {
  setWindowSize(390, 844);
  expect(within(renderSheet({ keyboardHeight: 336 })).queryByText('Save')).toBeNull();
});

test('the footer scrolls with the content above a keyboard in landscape', () => {
  setWindowSize(844, 390);
  expect(within(renderSheet({ keyboardHeight: 209 })).getByText('Save')).toBeOnTheScreen();
});

test('the buttons of a dialog scroll with its text', () => {
  setWindowSize(390, 844);
  expect(within(renderSheet({ isDialog: true })).getByText('Save')).toBeOnTheScreen();
});

test('a bottom sheet stays clear of a navigation bar at the side', () => {
  setWindowSize(640, 360);
  const panel = renderSheet({ sideInset: 48 }).parent;
  expect(panel).toHaveStyle({ paddingLeft: 48, paddingRight: 48 });
});
