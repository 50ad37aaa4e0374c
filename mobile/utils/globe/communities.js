// scripts/benchmark-globe.mjs loads this module in Node, so it has no imports.

export const ETHIOPIA_POSITION = { lat: 9.03, lng: 38.74 };

/**
 * Returns what the globe shows, largest first: each city, and each country that has no city figure.
 * `nation` is the row of the community's country.
 */
export const listCommunities = ({ cities, countries, sources }) => {
  const createCommunity = (row) => ({
    ...row,
    isCountry: !row.city,
    nameEn: row.city ?? row.country,
    nameAm: row.cityAm ?? row.countryAm,
    nation: countries.find(({ country }) => country === row.country),
    source: sources.find(({ id }) => id === row.source),
  });
  const countriesWithoutCities = countries.filter(
    ({ country }) => !cities.some((city) => city.country === country),
  );
  return [...cities, ...countriesWithoutCities]
    .map(createCommunity)
    .sort((first, second) => second.population - first.population);
};

export const getWorldTotal = ({ total, sources }) => ({
  ...total,
  source: sources.find(({ id }) => id === total.source),
});
