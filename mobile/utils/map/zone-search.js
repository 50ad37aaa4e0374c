import { getRegionName, sortByPlaceCount } from './atlas';

/** Each series of the first letter sounds like the series of the second. A series has seven vowel orders. */
const HOMOPHONE_SERIES = ['ሐሀ', 'ኀሀ', 'ሠሰ', 'ዐአ', 'ፀጸ'];
const VOWEL_ORDER_COUNT = 7;

const shiftLetter = (letter, order) => String.fromCodePoint(letter.codePointAt(0) + order);

const HOMOPHONES = new Map(
  HOMOPHONE_SERIES.flatMap(([from, to]) =>
    Array.from({ length: VOWEL_ORDER_COUNT }, (_, order) => [
      shiftLetter(from, order),
      shiftLetter(to, order),
    ]),
  ),
);

/** Drops case, spaces and punctuation, and the differences between spellings: Gondar and Gonder, ሐረር and ሀረር. */
const foldName = (name) =>
  Array.from(name.toLowerCase().replace(/[\s'’`./\-፡።]/g, ''), (letter) => HOMOPHONES.get(letter) ?? letter)
    .join('')
    .replace(/ሃ/g, 'ሀ')
    .replace(/ኣ/g, 'አ')
    .replace(/e/g, 'a')
    .replace(/([a-z])\1/g, '$1');

/**
 * Returns the zones and sub-cities whose name or region contains `query` in either language, grouped by region.
 * A query puts the areas with the most places first, so "Gondar" leads with the zone that holds the city.
 */
export const searchAreas = (atlas, query, language) => {
  const foldedQuery = foldName(query);
  const isMatch = ({ nameEn, nameAm, region = '', regionAm = '' }) =>
    [nameEn, nameAm, region, regionAm].some((name) => foldName(name).includes(foldedQuery));
  const areas = atlas.zones.flatMap((zone) => [zone, ...zone.subCities]);
  const matches = foldedQuery ? sortByPlaceCount(areas.filter(isMatch)) : areas;
  const regionNames = [...new Set(matches.map((area) => getRegionName(area, language)))];
  return regionNames.map((regionName) => ({
    regionName,
    areas: matches.filter((area) => getRegionName(area, language) === regionName),
  }));
};
