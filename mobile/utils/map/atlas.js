import { containsPosition, getBounds, getInteriorPosition } from './geometry';

/**
 * @typedef {import('../../types/api').components['schemas']['Zone'] & {
 *   polygons: number[][][][], bounds: object, anchor: { lat: number, lng: number }, subCities: Area[]
 * }} Area A zone or a sub-city. Only a sub-city has `zoneId`.
 * @typedef {{ zones: Area[], subCities: Area[], isSchematic: boolean }} Atlas
 */

export const ETHIOPIA_BOUNDS = { west: 33, south: 3.4, east: 48, north: 14.9 };

const createArea = (zone, subCities) => ({
  ...zone,
  polygons: zone.geometry.coordinates,
  bounds: getBounds(zone.geometry.coordinates),
  anchor: getInteriorPosition(zone.geometry.coordinates),
  subCities: subCities.filter(({ zoneId }) => zoneId === zone.id),
});

/** @returns {Atlas} The server orders zones by P-code, which is region by region. */
export const createAtlas = (zoneList) => {
  const subCities = zoneList.subCities.map((subCity) => createArea(subCity, []));
  return {
    zones: zoneList.zones.map((zone) => createArea(zone, subCities)),
    subCities,
    isSchematic: zoneList.zones.some(({ isSchematic }) => isSchematic),
  };
};

/** Counts the places of `category`, or all places without one. */
export const countPlaces = ({ placeCounts }, category) =>
  category ? placeCounts[category] : Object.values(placeCounts).reduce((sum, count) => sum + count, 0);

export const sortByPlaceCount = (areas, category) =>
  [...areas].sort((first, second) => countPlaces(second, category) - countPlaces(first, category));

/** Returns the areas that have places of `category`, most places first. */
export const rankAreas = (areas, category) =>
  sortByPlaceCount(areas, category).filter((area) => countPlaces(area, category) > 0);

export const getArea = ({ zones, subCities }, id) => [...zones, ...subCities].find((area) => area.id === id);

/** Returns the zone of a sub-city, or the zone itself. */
export const getZone = (atlas, area) => (area?.zoneId ? getArea(atlas, area.zoneId) : area);

export const findAreaAt = (areas, position) =>
  areas.find(({ polygons }) => containsPosition(polygons, position));

/** Returns the area `step` positions after `area` among those of its level, wrapping around. */
export const getAdjacentArea = (atlas, area, step) => {
  const siblings = area.zoneId ? getZone(atlas, area).subCities : atlas.zones;
  return siblings.at((siblings.indexOf(area) + step) % siblings.length);
};

/** Returns the name of the area's region, or undefined for a disputed zone. */
export const getRegionName = (area, language) => (language === 'am' ? area.regionAm : area.region);
