import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tag: 6, field: 10, button: 14, card: 16, sheet: 20, full: 999 } as const;

export const layout = {
  touchTarget: 44,
  formWidth: 440,
  contentWidth: 760,
  wideContentWidth: 1100,
  narrowBreakpoint: 360,
  railBreakpoint: 768,
  railWidth: 200,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.06)',
  floating: '0 6px 20px rgba(15, 23, 42, 0.2)',
} as const;

export const typography = {
  score: { fontSize: 128, fontWeight: '800' },
  display: { fontSize: 40, lineHeight: 48, fontWeight: '800' },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '800' },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  screenTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyLarge: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
