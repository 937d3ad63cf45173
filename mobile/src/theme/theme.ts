import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  ACCENTS,
  APP_ACCENT,
  BASE_COLORS,
  type AccentColors,
  type AccentName,
  type BaseColors,
  type ColorScheme,
} from './palette';

export interface Theme {
  scheme: ColorScheme;
  colors: BaseColors & AccentColors;
  /** The `boxShadow` of floating elements. */
  floatingShadow: string;
}

export type ColorName = keyof Theme['colors'];

/** Equal arguments return the same object, so a theme can be a cache key. */
export const getTheme = weakMapMemoize((scheme: ColorScheme, accentName: AccentName): Theme => {
  const colors = { ...BASE_COLORS[scheme], ...ACCENTS[accentName][scheme] };
  return { scheme, colors, floatingShadow: `0 6px 16px ${colors.shadow}` };
});

export const ThemeContext = createContext(getTheme('light', APP_ACCENT));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once for each theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = weakMapMemoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
