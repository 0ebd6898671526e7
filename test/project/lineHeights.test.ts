import { readFileSync } from 'node:fs';

import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from '../../src/theme/typography';

/** Returns the vertical metrics of a TrueType file's `head` and `hhea` tables, in ems. */
function readFontMetrics(fontFamily) {
  const weight = fontFamily.split('_')[1];
  const font = readFileSync(
    require.resolve(`@expo-google-fonts/be-vietnam-pro/${weight}/${fontFamily}.ttf`),
  );
  const getTableOffset = (tag) => font.readUInt32BE(font.indexOf(tag) + 8);
  const unitsPerEm = font.readUInt16BE(getTableOffset('head') + 18);
  const readEms = (tag, offset) => font.readInt16BE(getTableOffset(tag) + offset) / unitsPerEm;
  return {
    lowestPoint: readEms('head', 38),
    highestPoint: readEms('head', 42),
    ascent: readEms('hhea', 4),
    descent: readEms('hhea', 6),
  };
}

const FONTS = Object.values(FONT_FAMILIES).map(readFontMetrics);

/** Both platforms split the leading evenly above the ascent and below the descent. */
function measureOverflow({ fontSize, lineHeight }) {
  const overflows = FONTS.map(({ lowestPoint, highestPoint, ascent, descent }) => {
    const halfLeading = (lineHeight - (ascent - descent) * fontSize) / 2;
    return {
      top: (highestPoint - ascent) * fontSize - halfLeading,
      bottom: (descent - lowestPoint) * fontSize - halfLeading,
    };
  });
  return {
    top: Math.max(...overflows.map(({ top }) => top)),
    bottom: Math.max(...overflows.map(({ bottom }) => bottom)),
  };
}

test('the stacked marks of the bold font rise above its ascent', () => {
  expect(readFontMetrics('BeVietnamPro_700Bold')).toMatchObject({ ascent: 1, highestPoint: 1.223 });
});

describe.each(Object.entries(TEXT_STYLES))('%s text', (_, style) => {
  test('has room for the tallest glyph of every weight at the largest font scale', () => {
    expect(measureOverflow(style).top * MAX_FONT_SCALE).toBeLessThanOrEqual(style.paddingTop);
  });

  test('has room for the deepest glyph of every weight', () => {
    expect(measureOverflow(style).bottom).toBeLessThanOrEqual(0);
  });
});

test('upper-case text holds stacked marks inside every line', () => {
  expect(measureOverflow(TEXT_STYLES.overline).top).toBeLessThanOrEqual(0);
});
