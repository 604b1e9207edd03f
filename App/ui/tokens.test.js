import { COLOR_SCHEMES } from './tokens.js';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = ['textPrimary', 'textSecondary', 'accent', 'chinaSeries', 'worldSeries'];
const GROUND_TOKENS = ['background', 'surface', 'surfaceMuted', 'accentMuted'];
const PAIRS = [
  ...TEXT_TOKENS.flatMap(text => GROUND_TOKENS.map(ground => [text, ground])),
  ['onAccent', 'accent'],
];

test.each(Object.keys(COLOR_SCHEMES))('all %s text has a contrast of 4.5', scheme => {
  const colors = COLOR_SCHEMES[scheme];
  expect(PAIRS.filter(([text, ground]) => getContrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
});
