export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#f9fafb',
  surface: '#ffffff',
  fill: '#f1f3f6',
  border: '#e5e7eb',
  text: '#111827',
  secondary: '#5b6472',
  danger: '#c81e1e',
  dangerTint: '#fdecec',
  highlight: '#fde68a',
  onAccent: '#ffffff',
  scrim: 'rgba(17, 24, 39, 0.5)',
  shadow: 'rgba(17, 24, 39, 0.18)',
};

export type BaseColors = typeof lightColors;

export const BASE_COLORS: Record<ColorScheme, BaseColors> = {
  light: lightColors,
  dark: {
    background: '#111827',
    surface: '#1f2937',
    fill: '#2b3546',
    border: '#374151',
    text: '#f3f4f6',
    secondary: '#a6afbd',
    danger: '#fb8f8f',
    dangerTint: '#452226',
    highlight: '#6b5416',
    onAccent: '#111827',
    scrim: 'rgba(0, 0, 0, 0.6)',
    shadow: 'rgba(0, 0, 0, 0.4)',
  },
};

export interface AccentColors {
  accent: string;
  tint: string;
}

export const ACCENTS = {
  blue: {
    light: { accent: '#2563eb', tint: '#ebf2ff' },
    dark: { accent: '#8ab4ff', tint: '#1c3158' },
  },
  green: {
    light: { accent: '#047857', tint: '#e3f6ec' },
    dark: { accent: '#5fd6a4', tint: '#143a32' },
  },
  amber: {
    light: { accent: '#a84d08', tint: '#fdf1d8' },
    dark: { accent: '#f7c15c', tint: '#3d3019' },
  },
  rose: {
    light: { accent: '#be123c', tint: '#ffe9ed' },
    dark: { accent: '#ff9aac', tint: '#462030' },
  },
  violet: {
    light: { accent: '#6d28d9', tint: '#f0ebfe' },
    dark: { accent: '#bda6ff', tint: '#30285a' },
  },
  teal: {
    light: { accent: '#0e7490', tint: '#e0f5fa' },
    dark: { accent: '#63d3ea', tint: '#143744' },
  },
  pink: {
    light: { accent: '#a21caf', tint: '#fbeafd' },
    dark: { accent: '#eea3f7', tint: '#3f2249' },
  },
  slate: {
    light: { accent: '#475569', tint: '#eceff4' },
    dark: { accent: '#b4c0d2', tint: '#2b3546' },
  },
} satisfies Record<string, Record<ColorScheme, AccentColors>>;

export type AccentName = keyof typeof ACCENTS;

export const ACCENT_NAMES = Object.keys(ACCENTS) as AccentName[];
export const APP_ACCENT: AccentName = 'blue';

/** Returns the value that `Tab.colour` stores for an accent. */
export function getTabColour(accentName: AccentName): string {
  return ACCENTS[accentName].light.accent;
}

/** A `tabColour` outside the palette gets the app's accent. */
export function findAccentName(tabColour: string | undefined): AccentName {
  return ACCENT_NAMES.find((name) => getTabColour(name) === tabColour) ?? APP_ACCENT;
}
