import { colors, palettes, tones } from '.';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(tones))('the %s tone is readable', (_, { background, foreground }) => {
  expect(getContrast(colors[background], colors[foreground])).toBeGreaterThan(MIN_TEXT_CONTRAST);
});

test.each(Object.entries(palettes))('white is readable on the %s palette', (_, { foreground }) => {
  expect(getContrast(colors.textInverse, foreground)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});
