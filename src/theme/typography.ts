/** A weight is selected by family, because Android ignores `fontWeight` for a bundled font. */
export const FONT_FAMILIES = {
  regular: 'BeVietnamPro_400Regular',
  medium: 'BeVietnamPro_500Medium',
  semiBold: 'BeVietnamPro_600SemiBold',
  bold: 'BeVietnamPro_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** The line heights leave room for stacked diacritics such as Ễ and Ặ. */
export const TEXT_STYLES = {
  display: { fontSize: 36, lineHeight: 48, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: FONT_FAMILIES.semiBold },
  emphasis: { fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILIES.semiBold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.semiBold },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** At this scale the largest amount still fits on one line at 320 dp. */
export const MAX_COMPACT_FONT_SCALE = 1.35;
