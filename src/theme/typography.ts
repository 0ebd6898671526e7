/** A weight is selected by family, because Android ignores `fontWeight` for a bundled font. */
export const FONT_FAMILIES = {
  regular: 'BeVietnamPro_400Regular',
  medium: 'BeVietnamPro_500Medium',
  semiBold: 'BeVietnamPro_600SemiBold',
  bold: 'BeVietnamPro_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const MAX_FONT_SCALE = 2;
/** The line height, in ems, that holds Be Vietnam Pro's capitals with stacked marks, such as Ổ. */
const FULL_LINE_HEIGHT = 1.72;

interface TextStyle {
  readonly fontSize: number;
  readonly lineHeight: number;
  readonly fontFamily: string;
  readonly paddingTop: number;
  readonly marginTop: number;
}

/**
 * A phone clips the marks that rise above the first line. The padding gives them room at every font
 * scale, and the negative margin keeps the text where `lineHeight` alone would put it.
 */
function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeight): TextStyle {
  const overflow = Math.max(0, fontSize * FULL_LINE_HEIGHT - lineHeight) / 2;
  const paddingTop = Math.ceil(overflow * MAX_FONT_SCALE);
  return {
    fontSize,
    lineHeight,
    fontFamily: FONT_FAMILIES[weight],
    paddingTop,
    marginTop: -paddingTop,
  };
}

export const TEXT_STYLES = {
  display: createTextStyle(36, 48, 'bold'),
  title: createTextStyle(24, 32, 'bold'),
  heading: createTextStyle(18, 26, 'semiBold'),
  emphasis: createTextStyle(16, 24, 'semiBold'),
  body: createTextStyle(15, 22, 'regular'),
  label: createTextStyle(14, 20, 'medium'),
  caption: createTextStyle(13, 18, 'regular'),
  badge: createTextStyle(12, 16, 'semiBold'),
  /** Upper case has stacked marks on any line, where they would touch the line above. */
  overline: {
    ...createTextStyle(12, 21, 'semiBold'),
    textTransform: 'uppercase',
    letterSpacing: 0.6,
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** At this scale the largest amount still fits on one line at 320 dp. */
export const MAX_COMPACT_FONT_SCALE = 1.35;
