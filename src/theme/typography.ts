/** PostScript names: both platforms select a bundled weight by family name, not `fontWeight`. */
export const fontFamilies = {
  latin: {
    regular: 'Poppins-Regular',
    medium: 'Poppins-Medium',
    semiBold: 'Poppins-SemiBold',
    bold: 'Poppins-Bold',
  },
  arabic: {
    regular: 'IBMPlexSansArabic-Regular',
    medium: 'IBMPlexSansArabic-Medium',
    semiBold: 'IBMPlexSansArabic-SemiBold',
    bold: 'IBMPlexSansArabic-Bold',
  },
} as const;

export type FontWeight = keyof typeof fontFamilies.latin;

/** Each script has `[fontSize, lineHeight]`. */
const textVariants = {
  display: { weight: 'bold', latin: [32, 40], arabic: [32, 42] },
  headline: { weight: 'bold', latin: [24, 32], arabic: [24, 34] },
  title: { weight: 'semiBold', latin: [18, 26], arabic: [18, 28] },
  subtitle: { weight: 'semiBold', latin: [16, 22], arabic: [16, 24] },
  label: { weight: 'semiBold', latin: [14, 20], arabic: [15, 22] },
  body: { weight: 'regular', latin: [14, 20], arabic: [15, 22] },
  bodySmall: { weight: 'regular', latin: [13, 18], arabic: [14, 20] },
  caption: { weight: 'medium', latin: [12, 16], arabic: [13, 18] },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Values of `maxFontSizeMultiplier` for labels that share a row. Running text has no limit. */
export const maxFontScales = { bar: 1.2, button: 1.3 } as const;

/** Like the system's own titles, large variants grow less than running text. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  headline: 1.2,
  title: 1.35,
};

export function getMaxFontScale(variant: TextVariant): number | undefined {
  return MAX_FONT_SCALE_BY_VARIANT[variant];
}

export function getTextStyle(
  variant: TextVariant,
  script: keyof typeof fontFamilies,
  weight: FontWeight = textVariants[variant].weight,
): { fontFamily: string; fontSize: number; lineHeight: number } {
  const [fontSize, lineHeight] = textVariants[variant][script];
  return { fontFamily: fontFamilies[script][weight], fontSize, lineHeight };
}
