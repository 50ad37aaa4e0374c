import { countPlaces, rankAreas } from './atlas';
import { containsPosition } from './geometry';
import { createPolygon } from './layers';

// Sizes are in degrees.
const COLUMN_COUNT = 14;
const MAX_HEIGHT = 6;
const HALF_WIDTH = 0.2;
const HALF_DEPTH = 0.13;

/** A box seen from the south, with one vertical edge towards the viewer. */
const createFaces = ({ lat, lng }, height) => {
  const [west, south, east, north] = [
    [lng - HALF_WIDTH, lat],
    [lng, lat - HALF_DEPTH],
    [lng + HALF_WIDTH, lat],
    [lng, lat + HALF_DEPTH],
  ];
  const raise = ([x, y]) => [x, y + height];
  return {
    left: [[west, south, raise(south), raise(west), west]],
    right: [[south, east, raise(east), raise(south), south]],
    top: [[west, south, east, north, west].map(raise)],
  };
};

/** Returns a column for each of the zones with the most places, tallest first. Height follows the count's square root. */
export const createColumns = (zones, category) => {
  const rankedZones = rankAreas(zones, category).slice(0, COLUMN_COUNT);
  return rankedZones.map((zone) => {
    const height =
      MAX_HEIGHT * Math.sqrt(countPlaces(zone, category) / countPlaces(rankedZones[0], category));
    return {
      zone,
      top: { ...zone.anchor, lat: zone.anchor.lat + height },
      faces: createFaces(zone.anchor, height),
    };
  });
};

const sortBackToFront = (columns) =>
  [...columns].sort((first, second) => second.zone.anchor.lat - first.zone.anchor.lat);

export const createColumnPolygons = (columns, colors) =>
  sortBackToFront(columns).flatMap(({ faces }) =>
    Object.entries(faces).map(([side, rings]) =>
      createPolygon(rings, colors.column[side], colors.column[side], 0.5),
    ),
  );

/** Returns the zone of the frontmost column that is drawn over `position`. */
export const findColumnZone = (columns, position) =>
  sortBackToFront(columns).findLast(({ faces }) => containsPosition(Object.values(faces), position))?.zone;
