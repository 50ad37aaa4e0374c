import { countPlaces, rankAreas } from './atlas';
import { containsPosition } from './geometry';
import { createPolygon } from './layers';

// Sizes are in degrees.
const COLUMN_COUNT = 10;
const MAX_HEIGHT = 7.4;
/** Below 1, so that Addis Ababa does not flatten the other columns. */
const HEIGHT_EXPONENT = 0.65;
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

/** Returns a column for each of the zones with the most places, tallest first.  */
export const createColumns = (zones, category) => {
  const rankedZones = rankAreas(zones, category).slice(0, COLUMN_COUNT);
  return rankedZones.map((zone) => {
    const height =
      MAX_HEIGHT * (countPlaces(zone, category) / countPlaces(rankedZones[0], category)) ** HEIGHT_EXPONENT;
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
      createPolygon(rings, colors.column[side], colors.column.edge, 0.5),
    ),
  );

/** Returns the zone of the frontmost column that is drawn over `position`. */
export const findColumnZone = (columns, position) =>
  sortBackToFront(columns).findLast(({ faces }) => containsPosition(Object.values(faces), position))?.zone;
