import { darkColors, lightColors, TONES } from '../../src/theme/colors';

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listColorPairs(
    ['text', 'textSecondary', 'primary', 'danger', 'success', 'warning'],
    ['background', 'surface', 'totalsBackground', 'toastBackground', 'inputBackground'],
  ),
  ...listColorPairs(['text', 'textSecondary'], ['segmentTrack']),
  ...listColorPairs(['onPrimary'], ['primary', 'danger', 'success']),
  ...listColorPairs(['onSummary', 'onSummarySecondary'], ['summaryStart', 'summaryEnd']),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['text', 'segmentSelected'],
];

test('getContrast gives 21 for black on white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
