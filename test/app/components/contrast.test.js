import { colors, tones } from '../../../src/theme/tokens.js';

const MIN_TEXT_CONTRAST = 4.5;
const LIGHT_BACKGROUNDS = [
  'page',
  'surface',
  'surfaceTint',
  'surfaceMuted',
  'pressed',
];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: LIGHT_BACKGROUNDS,
  textMuted: LIGHT_BACKGROUNDS,
  danger: LIGHT_BACKGROUNDS,
  navy: [...LIGHT_BACKGROUNDS, 'amber'],
  textOnDark: ['navy', 'navyLight', 'slate', 'slateDark', 'danger'],
  textOnDarkMuted: ['navy'],
};

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
  '%s',
  (name, backgrounds) => {
    test.each(backgrounds)('is readable on %s', background => {
      expect(
        getContrast(colors[name], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  },
);

describe.each(Object.keys(tones))('the %s tone', name => {
  test.each([tones[name].background, colors.page])(
    'is readable on %s',
    background => {
      expect(
        getContrast(tones[name].foreground, background),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

test('control borders have a contrast of 3:1 with the page', () => {
  expect(getContrast(colors.controlBorder, colors.page)).toBeGreaterThanOrEqual(
    3,
  );
});
