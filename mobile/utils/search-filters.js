import { CATEGORY_IDS } from '../constants/categories';

const ADDIS_ABABA_CITY_ID = 'addis-ababa';

/**
 * @typedef {{ id: string, nameEn: string, nameAm: string, regionId?: string }} AreaChoice
 * @typedef {object} Filters
 * @property {import('../constants/categories').Category} [category]
 * @property {AreaChoice} [region]
 * @property {AreaChoice} [zone] Set by the map.
 * @property {AreaChoice} [city]
 * @property {AreaChoice} [subCity]
 * @property {true} [openNow]
 * @property {'rating' | 'distance'} [sort] Absent for the daily rotation.
 */

/**
 * Returns the valid filters among a route's parameters. Those of a link are arbitrary text.
 * @returns {Filters}
 */
export const pickFilters = ({ category, zone, subCity } = {}) => ({
  category: CATEGORY_IDS.find((id) => id === category),
  zone: zone?.id && zone,
  subCity: subCity?.id && subCity,
});

/** @param {Filters} filters */
export const hasFilters = (filters) => Object.values(filters).some(Boolean);

/** @param {Filters} filters */
export const hasAreaFilter = ({ region, zone, city, subCity }) => Boolean(region ?? zone ?? city ?? subCity);

/** @param {Filters} filters */
export const canChooseSubCity = ({ city, subCity }) => city?.id === ADDIS_ABABA_CITY_ID || Boolean(subCity);

/** Returns `filters` with one changed, and without the areas that contradict the change. */
export const changeFilter = (filters, name, value) => {
  const changed = { ...filters, [name]: value };
  if (name === 'city' && value?.id !== filters.city?.id)
    return { ...changed, subCity: undefined, zone: undefined };
  if (name === 'region' && value && value.id !== filters.city?.regionId) {
    return { ...changed, city: undefined, subCity: undefined, zone: undefined };
  }
  return changed;
};

/** Returns the query parameters of GET /places for `filters`. Sorting by distance needs a `position`. */
export const toSearchParams = ({ category, region, zone, city, subCity, openNow, sort }, position) => ({
  category,
  region: region?.id,
  zoneId: zone?.id,
  city: city?.id,
  subCity: subCity?.id,
  openNow,
  sort: sort === 'distance' && !position ? undefined : sort,
  ...position,
});
