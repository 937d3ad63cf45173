import type { PropsWithChildren, ReactElement } from 'react';
import { findAccentName } from './palette';
import { getTheme, ThemeContext, useTheme } from './theme';

/** Makes a Tab's colour the `accent` and `tint` of everything inside. */
export function TabAccent({
  colour,
  children,
}: PropsWithChildren<{ colour: string | undefined }>): ReactElement {
  const { scheme } = useTheme();
  return <ThemeContext value={getTheme(scheme, findAccentName(colour))}>{children}</ThemeContext>;
}
