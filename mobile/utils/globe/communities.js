// scripts/benchmark-globe.mjs loads this module in Node, so it has no imports.

export const ETHIOPIA_POSITION = { lat: 9.03, lng: 38.74 };

/**
 * Returns the cities and the countries, largest first. A country has a bubble only if none of its cities does.
 * `nation` is the row of the community's country.
 */
export const listCommunities = ({ cities, countries, sources }) => {
  const createCommunity = (row) => ({
    ...row,
    isCountry: !row.city,
    hasBubble: Boolean(row.city) || !cities.some((city) => city.country === row.country),
    nameEn: row.city ?? row.country,
    nameAm: row.cityAm ?? row.countryAm,
    nation: countries.find(({ country }) => country === row.country),
    source: sources.find(({ id }) => id === row.source),
  });

  return [...cities, ...countries]
    .map(createCommunity)
    .sort((first, second) => second.population - first.population);
};

export const getWorldTotal = ({ total, sources }) => ({
  ...total,
  source: sources.find(({ id }) => id === total.source),
});
