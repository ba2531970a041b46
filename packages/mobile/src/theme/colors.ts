import type { CategoryLevel, PlayerLevel } from '@shuttle-adda/domain';
import { palette } from './palette';

/** Each tone is a text colour, and has a `…Container` background on which it meets WCAG AA. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'blue' | 'neutral';

// The same in both schemes: hero cards, court mode, and what a camera must read.
const fixedColors = {
  heroStart: palette.teal900,
  heroEnd: palette.teal700,
  onHero: palette.white,
  onHeroSecondary: palette.teal100,
  heroOverlay: 'rgba(255, 255, 255, 0.16)',
  gold: palette.amber400,
  courtBackground: palette.slate900,
  courtControl: palette.slate700,
  courtSideA: palette.teal700,
  courtSideB: palette.orange700,
  onCourt: palette.white,
  onCourtSecondary: palette.slate300,
  paper: palette.white,
  ink: palette.slate900,
  scrim: 'rgba(2, 6, 23, 0.55)',
};

const lightSchemeColors = {
  background: palette.slate50,
  surface: palette.white,
  surfaceVariant: palette.slate100,
  border: palette.slate200,
  borderControl: palette.slate200,
  borderStrong: palette.slate400,
  text: palette.slate800,
  textSecondary: palette.slate500,
  onPrimary: palette.white,
  highlight: palette.teal50,
  primary: palette.teal700,
  primaryContainer: palette.teal100,
  success: palette.emerald700,
  successContainer: palette.emerald100,
  warning: palette.amber800,
  warningContainer: palette.amber100,
  danger: palette.red700,
  dangerContainer: palette.red100,
  info: palette.violet700,
  infoContainer: palette.violet100,
  blue: palette.blue700,
  blueContainer: palette.blue100,
  neutral: palette.slate600,
  neutralContainer: palette.slate100,
};

export type ColorName = keyof typeof lightSchemeColors | keyof typeof fixedColors;
export type Colors = Record<ColorName, string>;

export const lightColors: Colors = { ...fixedColors, ...lightSchemeColors };

export const darkColors: Colors = {
  ...fixedColors,
  background: palette.slate900,
  surface: palette.slate800,
  surfaceVariant: palette.slate700,
  border: palette.slate700,
  borderControl: palette.slate600,
  borderStrong: palette.slate500,
  text: palette.slate50,
  textSecondary: palette.slate400,
  onPrimary: palette.teal950,
  highlight: palette.teal950,
  primary: palette.teal400,
  primaryContainer: palette.teal900,
  success: palette.emerald300,
  successContainer: palette.emerald900,
  warning: palette.amber300,
  warningContainer: palette.amber950,
  danger: palette.red300,
  dangerContainer: palette.red950,
  info: palette.violet300,
  infoContainer: palette.violet950,
  blue: palette.blue300,
  blueContainer: palette.blue950,
  neutral: palette.slate300,
  neutralContainer: palette.slate700,
};

export const LEVEL_TONES: Record<PlayerLevel | CategoryLevel, Tone> = {
  Beginner: 'blue',
  Intermediate: 'primary',
  Advanced: 'info',
  Open: 'warning',
  Elite: 'danger',
  Other: 'neutral',
};
