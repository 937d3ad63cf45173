export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 4, thumbnail: 10, card: 14, sheet: 20, round: 999 } as const;

export const size = {
  chip: 36,
  touchTarget: 44,
  button: 52,
  floatingButton: 56,
  header: 56,
  thumbnail: 60,
  drawer: 280,
  permanentDrawer: 248,
  listPane: 392,
  dialogWidth: 420,
  textWidth: 680,
} as const;

export const iconSize = { small: 16, medium: 20, large: 22 } as const;

/** Minimum window widths. */
export const breakpoint = { twoPanes: 700, permanentDrawer: 1100 } as const;

export const durationMs = { short: 150, medium: 220 } as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

/** Caps text scaling in controls whose width is fixed, such as the cells of a week. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const fontFamily = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  serif: 'Newsreader-SemiBold',
} as const;

export const typography = {
  hero: { fontFamily: fontFamily.serif, fontSize: 40, lineHeight: 43 },
  display: { fontFamily: fontFamily.serif, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fontFamily.serif, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fontFamily.serif, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: fontFamily.serif, fontSize: 20, lineHeight: 24 },
  pageBody: { fontFamily: fontFamily.regular, fontSize: 17, lineHeight: 27 },
  row: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 21 },
  barTitle: { fontFamily: fontFamily.semiBold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 22 },
  labelMedium: { fontFamily: fontFamily.medium, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: fontFamily.medium, fontSize: 14, lineHeight: 20 },
  chipStrong: { fontFamily: fontFamily.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: fontFamily.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

/** Headlines grow less than body text, as in both platforms' type scales, so that a word fits a line. */
export const maxFontScale: Partial<Record<keyof typeof typography, number>> = {
  hero: 1.15,
  display: 1.25,
  title: 1.4,
  heading: 1.55,
  cardTitle: 1.65,
  barTitle: COMPACT_MAX_FONT_SCALE,
};
