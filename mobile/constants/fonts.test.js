import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import { CATALOGS } from '../locales';
import { FONT_ASSETS } from './fonts';
import { TEXT_VARIANTS } from './theme';
import { listCatalogEntries } from '../test/catalog-entries';
import { listServerMessages } from '../test/source-files';
import { getFontStyle } from '../utils/font-style';
import { hasEthiopic } from '../utils/text';

// Expo replaces TextDecoder with one that reads only UTF-8, and fontkit creates others as it loads.
global.TextDecoder = TextDecoder;
const { create: parseFont } = require('fontkit');

const FONT_PACKAGES = {
  Inter: { packageName: 'inter', filePrefix: 'Inter' },
  Ethiopic: { packageName: 'noto-sans-ethiopic', filePrefix: 'NotoSansEthiopic' },
};
const WEIGHT_NAMES = { regular: '400Regular', semibold: '600SemiBold', bold: '700Bold' };

const listFamilies = (isEthiopic) => [
  ...new Set(Object.keys(TEXT_VARIANTS).map((variant) => getFontStyle(variant, isEthiopic).fontFamily)),
];

const loadFont = (fontFamily) => {
  const [typeface, weight] = fontFamily.split('-');
  const { packageName, filePrefix } = FONT_PACKAGES[typeface];
  const weightName = WEIGHT_NAMES[weight];
  const file = `@expo-google-fonts/${packageName}/${weightName}/${filePrefix}_${weightName}.ttf`;
  return parseFont(readFileSync(require.resolve(file)));
};

const ETHIOPIC_FONTS = listFamilies(true).map(loadFont);
const LATIN_FONTS = listFamilies(false).map(loadFont);

/** Returns the characters of `texts` that some weight of the family that draws them lacks. */
const findMissingCharacters = (texts) => {
  const missing = texts.flatMap((text) => {
    const fonts = hasEthiopic(text) ? ETHIOPIC_FONTS : LATIN_FONTS;
    return [...text.replaceAll('\n', '')].filter((character) =>
      fonts.some((font) => !font.hasGlyphForCodePoint(character.codePointAt(0))),
    );
  });
  return [...new Set(missing)];
};

describe('the bundled fonts', () => {
  it('are exactly the families that the text variants use', () => {
    const expected = [...listFamilies(false), ...listFamilies(true)].sort();

    const actual = Object.keys(FONT_ASSETS).filter((family) => family !== 'sefer-ionicons');

    expect(actual.sort()).toEqual(expected);
  });

  it('have every character of the catalogs', () => {
    expect(findMissingCharacters(listCatalogEntries(CATALOGS).map(([, text]) => text))).toEqual([]);
  });

  it("have every character of the server's Amharic messages", () => {
    const messages = listServerMessages();

    expect(messages).not.toEqual([]);
    expect(findMissingCharacters(messages)).toEqual([]);
  });

  it('have every Ethiopic syllable, for names and for what users write', () => {
    const block = Array.from({ length: 0x180 }, (_, offset) => String.fromCodePoint(0x1200 + offset));

    expect(findMissingCharacters(block.filter((character) => /\p{Assigned}/u.test(character)))).toEqual([]);
  });

  it('have the Latin letters and digits of a mixed-script line in the Ethiopic family', () => {
    expect(findMissingCharacters(['ሀ Kaldi’s Café · 1,234 (09) – “Aa” … & % @ / +'])).toEqual([]);
  });

  it.each(Object.keys(TEXT_VARIANTS))('fit the tallest letters in the line height of %s', (variant) => {
    const { fontFamily, fontSize, lineHeight } = getFontStyle(variant, true);
    const font = loadFont(fontFamily);
    const scale = fontSize / font.unitsPerEm;
    const halfLeading = (lineHeight - (font.ascent - font.descent) * scale) / 2;

    const { minY, maxY } = font.layout('ኋጯዧፏቿÅgjy').bbox;

    expect(maxY * scale).toBeLessThanOrEqual(font.ascent * scale + halfLeading);
    expect(minY * scale).toBeGreaterThanOrEqual(font.descent * scale - halfLeading);
  });
});
