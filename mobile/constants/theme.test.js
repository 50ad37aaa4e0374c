import { CATEGORIES } from './categories';
import { DARK_COLORS, LIGHT_COLORS } from './theme';
import { TONES } from './tones';
import { readSourceFiles } from '../test/source-files';
import { AVATAR_OPACITY, getAvatarColors } from '../utils/avatar-colors';
import { mixColors } from '../utils/color';

const MIN_CONTRAST = 4.5;
// Consecutive letters select every colour of the avatars' palette.
const NAMES = [...'ABCDEFGHIJ'];

const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'surfaceMuted'];
const TINTS = ['primaryTint', 'warningTint', 'errorTint'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...NEUTRAL_BACKGROUNDS, ...TINTS],
  textSecondary: [...NEUTRAL_BACKGROUNDS, ...TINTS],
  primaryText: [...NEUTRAL_BACKGROUNDS, ...TINTS],
  errorText: [...NEUTRAL_BACKGROUNDS, 'errorTint'],
  warningText: [...NEUTRAL_BACKGROUNDS, 'warningTint'],
  onPrimary: ['primary'],
  onSelection: ['selection'],
  onInverse: ['inverse'],
  onCover: ['brand', 'brandDeep', 'black'],
};
const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
const getLuminance = (color) => {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...colors) => {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe('the contrast table', () => {
  it('has every colour that a Text or a tone names', () => {
    const colorProps = readSourceFiles('mobile', '.js').flatMap(
      (source) => source.match(/(?<=<Text\s[^<]*?\bcolor=)("\w+"|\{[^}]*\})(?=[^<]*<\/Text>)/g) ?? [],
    );
    const names = [
      ...colorProps.join().match(/(?<=["'])\w+(?=["'])/g),
      ...Object.values(TONES).map(({ foreground }) => foreground),
    ];

    const actual = names.filter((name) => name in LIGHT_COLORS && !(name in BACKGROUNDS_BY_TEXT_COLOR));

    expect(actual).toEqual([]);
  });
});

describe.each([
  ['light', LIGHT_COLORS, false],
  ['dark', DARK_COLORS, true],
])('text in the %s theme has a contrast of 4.5', (_, colors, isDark) => {
  it.each(TOKEN_PAIRS)('as %s on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(Object.keys(CATEGORIES))('on a map cluster of the category %s', (category) => {
    expect(getContrast(colors.onCover, CATEGORIES[category].color)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(NAMES)('on the avatar of %s', (name) => {
    const { color } = getAvatarColors(name, { colors, isDark });

    const actual = getContrast(color, mixColors(colors.background, color, AVATAR_OPACITY));

    expect(actual).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
