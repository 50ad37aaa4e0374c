// The native maps cannot extrude. With north always up, a wall is a shape repeated southwards
// beneath its top, so the top stays at its true position, under its pins.
import { addOpacity, mixColors } from '../color';
import { compareByDescendingArea, mergePolygons, translateNorth } from './geometry';
import { createShading } from './shading';

/** @typedef {{ rings: number[][][], fillColor: string, strokeColor: string, strokeWidth: number }} MapPolygon */

const COUNTRY_WALL_DEGREES = 0.48;
const WALL_SLICE_COUNT = 6;
const SHADOW_OFFSETS = [1.7, 1.35];
const SHADOW_OPACITY = 0.1;
const DIMMING = 0.45;
const BORDER_WIDTH = 0.7;
const RAISED_BORDER_WIDTH = 1.5;

/** @returns {MapPolygon} */
export const createPolygon = (rings, fillColor, strokeColor = fillColor, strokeWidth = 1) => ({
  rings,
  fillColor,
  strokeColor,
  strokeWidth,
});

const createWall = (polygons, heightDegrees, [bottomColor, topColor], shadowColor) => {
  const createSlice = (offset, color, strokeColor) =>
    polygons.map((rings) =>
      createPolygon(translateNorth(rings, -heightDegrees * offset), color, strokeColor),
    );
  const shadow = SHADOW_OFFSETS.flatMap((offset) =>
    createSlice(offset, addOpacity(shadowColor, SHADOW_OPACITY), addOpacity(shadowColor, 0)),
  );
  const slices = Array.from({ length: WALL_SLICE_COUNT }, (_, index) =>
    createSlice(1 - index / WALL_SLICE_COUNT, mixColors(bottomColor, topColor, index / WALL_SLICE_COUNT)),
  );
  return [...shadow, ...slices.flat()];
};

/** Larger polygons come first, so that an enclave shows even where a platform drops the hole around it. */
const createAreaPolygons = (areas, getFillColor, strokeColor, strokeWidth = BORDER_WIDTH) =>
  areas
    .flatMap((area) =>
      area.polygons.map((rings) => createPolygon(rings, getFillColor(area), strokeColor, strokeWidth)),
    )
    .sort((first, second) => compareByDescendingArea(first.rings, second.rings));

export const createCountryWall = (zones, colors) =>
  createWall(
    mergePolygons(zones.flatMap(({ polygons }) => polygons)),
    COUNTRY_WALL_DEGREES,
    colors.wall,
    colors.shadow,
  );

export const createShadedZones = (zones, category, colors) =>
  createAreaPolygons(zones, createShading(zones, category, colors.shades, colors.empty), colors.border);

/** Returns `colors` with the zones faded towards the ground, as the backdrop of a raised area. */
export const dimColors = (colors) => ({
  ...colors,
  shades: colors.shades.map((shade) => mixColors(shade, colors.ground, DIMMING)),
});

/** Draws `area` on a wall. The top of a zone that has sub-cities is divided into them. */
export const createRaisedArea = (area, heightDegrees, category, colors) => {
  const getSubCityColor = createShading(
    area.subCities,
    category,
    colors.raisedShades,
    colors.raisedShades[0],
  );
  return [
    ...createWall(area.polygons, heightDegrees, colors.raisedWall, colors.shadow),
    ...createAreaPolygons([area], () => colors.raised, colors.raisedBorder, RAISED_BORDER_WIDTH),
    ...createAreaPolygons(area.subCities, getSubCityColor, colors.raisedBorder, RAISED_BORDER_WIDTH),
  ];
};

/** Draws borders only, with a stronger one around `selectedArea`, so that the base map's streets show. */
export const createStreetLevelBorders = (areas, selectedArea, colors) => [
  ...createAreaPolygons(areas, () => addOpacity(colors.ground, 0), colors.shades[3], 1),
  ...createAreaPolygons(
    selectedArea ? [selectedArea] : [],
    () => addOpacity(colors.ground, 0),
    colors.raised,
    3,
  ),
];
