import {DARK_THEME, HEADER_COLORS, LIGHT_THEME} from 'theme/colors';

const MIN_CONTRAST = 4.5;

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair) {
  const luminances = colorPair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST;
}

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('every text color of the %s theme contrasts with its backgrounds', (_, theme) => {
  const colorPairs = Object.values(theme.tones).flatMap(tone =>
    [tone.text, theme.text, theme.secondaryText].flatMap(textColor =>
      [tone.tint, theme.surface, theme.background].map(background => [textColor, background]),
    ),
  );

  expect(colorPairs.filter(hasLowContrast)).toEqual([]);
});

test('secondary header text contrasts with the whole gradient', () => {
  const colorPairs = HEADER_COLORS.gradient.map(color => [HEADER_COLORS.secondaryText, color]);

  expect(colorPairs.filter(hasLowContrast)).toEqual([]);
});
