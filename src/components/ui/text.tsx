import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { COLORS, FONTS, MAX_FONT_SCALE } from '@/theme/tokens';

const NUMERAL: TextStyle = { fontFamily: FONTS.numeral, fontVariant: ['tabular-nums'] };

const TEXT_STYLES = {
  pageTitle: { fontFamily: FONTS.strong, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: FONTS.strong, fontSize: 20, lineHeight: 28 },
  header: { fontFamily: FONTS.strong, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.strong, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.strong, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.strong, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  microStrong: { fontFamily: FONTS.strong, fontSize: 11, lineHeight: 14 },
  micro: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
  numeralHero: { ...NUMERAL, fontSize: 56, lineHeight: 64 },
  numeralDisplay: { ...NUMERAL, fontSize: 40, lineHeight: 46 },
  numeralLarge: { ...NUMERAL, fontSize: 30, lineHeight: 36 },
  numeralMedium: { ...NUMERAL, fontSize: 22, lineHeight: 27 },
  numeral: { ...NUMERAL, fontSize: 17, lineHeight: 21 },
  wordmark: { fontFamily: FONTS.wordmark, fontSize: 30, lineHeight: 38 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;

// At 40 points and more, scaling would only crowd the names beside them.
const UNSCALED_VARIANTS: TextVariant[] = ['numeralHero', 'numeralDisplay'];

export const CONTENT_COLORS = {
  primary: COLORS.textPrimary,
  secondary: COLORS.textSecondary,
  tertiary: COLORS.textTertiary,
  accent: COLORS.accent,
  info: COLORS.info,
  success: COLORS.success,
  danger: COLORS.danger,
  /** On a solid accent, info or danger background. */
  inverse: COLORS.background,
};
export type ContentColor = keyof typeof CONTENT_COLORS;

type Props = TextProps & { variant?: TextVariant; color?: ContentColor };

export function Text({ variant = 'body', color = 'primary', style, ...textProps }: Props): ReactElement {
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  // iOS shrinks fitted text to 4 points when pixel rounding leaves its frame shorter than a fixed lineHeight.
  const lineStyle = textProps.adjustsFontSizeToFit ? null : { lineHeight };
  return (
    <NativeText
      allowFontScaling={!UNSCALED_VARIANTS.includes(variant)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[fontStyle, lineStyle, { color: CONTENT_COLORS[color] }, style]}
      {...textProps}
    />
  );
}
