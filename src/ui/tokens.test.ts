import { range } from 'es-toolkit';
import { darkColors, getCategoryTone, lightColors, tones } from './tokens';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...[...Object.values(tones), ...range(8).map(getCategoryTone)].map(
    ({ foreground, background }) => [foreground, background],
  ),
  ...['text', 'textSecondary', 'primary', 'info', 'error', 'note', 'onWarningContainer'].flatMap(
    (foreground) =>
      ['background', 'surface', 'surfaceMuted', 'infoContainer'].map((background) => [
        foreground,
        background,
      ]),
  ),
  ['onOccupied', 'occupied'],
  ['onOccupied', 'occupiedOffline'],
  ['onColleague', 'colleague'],
  ['onOccupiedSecondary', 'occupied'],
  ['onInverseSecondary', 'inverse'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text has a contrast of at least 4.5:1 in the %s theme', (_theme, colors) => {
  const lowContrastPairs = TEXT_PAIRS.filter(
    ([foreground, background]) => calculateContrast(colors[foreground], colors[background]) < 4.5,
  );
  expect(lowContrastPairs).toEqual([]);
});
