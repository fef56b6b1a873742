const ACCENT = '#F5B83D';
const INFO = '#6EC6FF';
const SUCCESS = '#4FD69C';
const DANGER = '#FF7A85';
const WHITE = '#FFFFFF';

/** Appends `opacity` (0 to 1) to a six-digit hex colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

const TINT_OPACITY = 0.14;

export const COLORS = {
  transparent: 'transparent',
  background: '#0A1428',
  surfaceHeader: '#0E1B36',
  surfaceCard: '#14233F',
  surfaceRaised: '#22345A',
  border: applyOpacity(WHITE, 0.1),
  fill: applyOpacity(WHITE, 0.09),
  fillSubtle: applyOpacity(WHITE, 0.05),
  scrim: applyOpacity('#030812', 0.72),
  textPrimary: '#F4F7FC',
  textSecondary: '#B4C0D6',
  textTertiary: '#93A2BC',
  accent: ACCENT,
  accentTint: applyOpacity(ACCENT, TINT_OPACITY),
  info: INFO,
  infoTint: applyOpacity(INFO, TINT_OPACITY),
  success: SUCCESS,
  successTint: applyOpacity(SUCCESS, TINT_OPACITY),
  danger: DANGER,
  dangerTint: applyOpacity(DANGER, TINT_OPACITY),
};

/** For teams without a logo and players without a photo. Each has 4.5:1 contrast with `textPrimary`. */
export const IDENTITY_COLORS = [
  '#2563D9',
  '#0B7A85',
  '#B35110',
  '#6A4FD6',
  '#1E7D50',
  '#C2344D',
  '#51658F',
  '#A83C98',
  '#0E6FA8',
  '#8A6A0C',
  '#4A54C4',
  '#557A1C',
] as const;

export const FONTS = {
  regular: 'Pretendard-Regular',
  strong: 'Pretendard-SemiBold',
  numeral: 'BarlowCondensed-SemiBold',
  wordmark: 'BarlowCondensed-BoldItalic',
};

export const RADII = { hero: 28, card: 24, control: 16 };

export const SPACING = { gutter: 20, section: 24, touch: 44, control: 52 };

export const MOTION_DURATION_MS = 220;

/** Layouts are designed to hold up to this system text scale. */
export const MAX_FONT_SCALE = 1.3;
