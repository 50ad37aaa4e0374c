import { CATALOGS } from '../locales';
import { getDistanceMeters } from './distance';
import { getOpeningStatus } from './opening-hours';

// Each letter of the first string sounds like the letter at the same index of the second.
const HOMOPHONES = 'ሃሐሑሒሓሔሕሖኀኁኂኃኄኅኆሠሡሢሣሤሥሦኣዐዑዒዓዔዕዖፀፁፂፃፄፅፆ';
const PLAIN_LETTERS = 'ሀሀሁሂሀሄህሆሀሁሂሀሄህሆሰሱሲሳሴስሶአአኡኢአኤእኦጸጹጺጻጼጽጾ';

const normalizeText = (text) =>
  Array.from(
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/['’\u0300-\u036F]/g, ''),
  )
    .map((letter) => PLAIN_LETTERS[HOMOPHONES.indexOf(letter)] ?? letter)
    .join('');

/** Returns whether each word of `query` occurs in one of `names`. */
export const matchesNames = (query, names) => {
  const searchable = normalizeText(names.join(' '));
  return normalizeText(query)
    .split(/[\s,.:፡።፣]+/)
    .every((word) => searchable.includes(word));
};

const listCategoryNames = (category) =>
  Object.values(CATALOGS).flatMap(({ common }) => [common.category[category], common.categories[category]]);

const matchesFilters = (place, { category, region, zone, city, subCity, openNow }) =>
  (!category || place.category === category) &&
  (!region || place.region === region.nameEn) &&
  (!zone || place.zoneId === zone.id) &&
  (!city || place.city === city.nameEn) &&
  (!subCity || place.subCity === subCity.nameEn) &&
  (!openNow || getOpeningStatus(place.hours)?.isOpen);

/** Returns the saved `places` that match `filters` and whose names, category or locality contain `query`. */
export const searchSavedPlaces = (places, query, filters) =>
  places.filter((place) => {
    const names = [place.nameEn, place.nameAm, place.city, place.cityAm, place.subCity, place.subCityAm];
    return (
      matchesFilters(place, filters) && matchesNames(query, [...names, ...listCategoryNames(place.category)])
    );
  });

/** Orders `places` by the `sort` of a search's parameters. Without one they keep their order. */
export const sortSavedPlaces = (places, { sort, lat, lng }) => {
  if (!sort) return places;
  const getRank = (place) =>
    sort === 'distance' ? getDistanceMeters({ lat, lng }, place) : -place.avgRating;
  return [...places].sort((first, second) => getRank(first) - getRank(second));
};

const AREA_READERS = {
  region: (place) => ({ id: place.regionId, nameEn: place.region, nameAm: place.regionAm }),
  city: (place) => ({ id: place.cityId, nameEn: place.city, nameAm: place.cityAm, regionId: place.regionId }),
  sub_city: (place) => ({ id: place.subCityId, nameEn: place.subCity, nameAm: place.subCityAm }),
};

/** Returns the distinct areas of one `level` that the snapshots' `places` lie in. */
export const listSavedAreas = (places, level) => {
  const areas = places.map(AREA_READERS[level]).filter((area) => area.id);
  return [...new Map(areas.map((area) => [area.id, area])).values()];
};
