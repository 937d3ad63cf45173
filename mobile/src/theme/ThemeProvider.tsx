import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import type { Appearance } from '../device/systemUi';
import { APP_ACCENT } from './palette';
import { getTheme, ThemeContext } from './theme';

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={getTheme(scheme, APP_ACCENT)}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
