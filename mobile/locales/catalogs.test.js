import { CATALOGS } from './index';
import { listCatalogEntries } from '../test/catalog-entries';
import { listServerMessages, readSourceFiles } from '../test/source-files';
import { hasEthiopic } from '../utils/text';
import nativeAmharic from './native/am.json';
import nativeEnglish from './native/en.json';

const PLACEHOLDER_PATTERN = /%\{\w+\}/g;
// A plural form or an array element is read through its parent's key.
const VARIANT_SUFFIX_PATTERN = /(\.(zero|one|other)|\[\d+\])$/;
// Only the Ethiopian calendar has a thirteenth month.
const PAGUME_KEY = 'date.months[12]';
const KEY_SOURCE = `(?:${Object.keys(CATALOGS.en).join('|')})\\.[\\w.]*`;

const amharic = new Map(listCatalogEntries({ ...CATALOGS.am, native: nativeAmharic }));
const english = new Map(listCatalogEntries({ ...CATALOGS.en, native: nativeEnglish }));
const appKeys = new Set(
  listCatalogEntries(CATALOGS.en).map(([key]) => key.replace(VARIANT_SUFFIX_PATTERN, '')),
);
const source = readSourceFiles('mobile', '.js').join('\n');

const findInSource = (pattern) => [...source.matchAll(new RegExp(pattern, 'g'))].map((match) => match[1]);
const findKeys = (catalog, isFaulty) =>
  [...catalog].filter(([key, text]) => isFaulty(text, key)).map(([key]) => key);
const listPlaceholders = (text = '') => [...new Set(text.match(PLACEHOLDER_PATTERN))].sort().join();

describe('the string catalogs', () => {
  it('have the same keys in both languages', () => {
    const expected = [...english.keys(), PAGUME_KEY].sort();

    expect([...amharic.keys()].sort()).toEqual(expected);
  });

  it('have no empty text', () => {
    expect(findKeys([...amharic, ...english], (text) => text.trim() === '')).toEqual([]);
  });

  it('have the same placeholders in both languages', () => {
    const actual = findKeys(
      english,
      (text, key) => listPlaceholders(text) !== listPlaceholders(amharic.get(key)),
    );

    expect(actual).toEqual([]);
  });

  it('have both plural forms of each count', () => {
    const actual = findKeys(
      english,
      (_text, key) => key.endsWith('.one') && !english.has(key.replace(/one$/, 'other')),
    );

    expect(actual).toEqual([]);
  });

  it('have no Latin letter in Amharic', () => {
    expect(
      findKeys(amharic, (text) => /\p{Script=Latin}/u.test(text.replace(PLACEHOLDER_PATTERN, ''))),
    ).toEqual([]);
  });

  it('have no Ethiopic letter in English', () => {
    expect(findKeys(english, hasEthiopic)).toEqual([]);
  });

  it('have every key that the code translates', () => {
    const translatedKeys = findInSource(`\\bt\\(\\s*(?:[^()]*?[?:]\\s*)?'(${KEY_SOURCE})'`);

    expect(translatedKeys).not.toEqual([]);
    expect(translatedKeys.filter((key) => !appKeys.has(key))).toEqual([]);
  });

  it('have a key under every prefix that the code completes', () => {
    const prefixes = findInSource(`\\bt\\(\\s*\`(${KEY_SOURCE})\\$\\{`);

    expect(prefixes.filter((prefix) => ![...appKeys].some((key) => key.startsWith(prefix)))).toEqual([]);
  });

  it('have no key that the code does not use', () => {
    const literals = new Set(findInSource(`["'](${KEY_SOURCE})["']`));
    const prefixes = findInSource(`\`(${KEY_SOURCE})\\$\\{`);

    const actual = [...appKeys].filter(
      (key) => !literals.has(key) && !prefixes.some((prefix) => key.startsWith(prefix)),
    );

    expect(actual).toEqual([]);
  });
});

describe("the server's Amharic messages", () => {
  it('have no Latin letter', () => {
    expect(listServerMessages().filter((text) => /\p{Script=Latin}/u.test(text))).toEqual([]);
  });
});
