import { ETHIOPIA_BOUNDS } from './atlas';
import { clamp, fitCamera, getDegreesPerPoint, getMaxPitch, MAX_ZOOM } from './camera';

/** Leaves room in the north for the tallest column and its label. */
const COUNTRY_BOUNDS = { ...ETHIOPIA_BOUNDS, north: 19 };
const CHIP_ROW_HEIGHT = 52;
const COLLAPSED_SHEET_HEIGHT = 82;
const COUNTRY_SHEET_HEIGHT = 172;
const AREA_SHEET_HEIGHT = 368;
/** A sheet may take this share of the height, and more while MIN_MAP_HEIGHT remains above it. */
const SHEET_SHARE = 0.55;
const MIN_MAP_HEIGHT = 290;
const COUNTRY_MARGIN = 16;
const AREA_MARGIN = 30;
const CLUSTER_MARGIN = 56;
const MAX_AREA_ZOOM = 13;
const CLUSTER_ZOOM = 17;
const TOWN_ZOOM = 14.5;
const USER_ZOOM = 17;
const MIN_STREET_ZOOM = 10;
const WALL_HEIGHT = 15;

/**
 * @typedef {{ width: number, height: number, topInset: number, fontScale: number }} Stage
 * The Map tab's size in points. The switch between its two views covers `topInset`.
 */

/** Returns the snap points of a sheet whose content is `contentHeight` high at the default font size. */
export const getSnapPoints = ({ height, fontScale }, contentHeight) =>
  [COLLAPSED_SHEET_HEIGHT, contentHeight].map((points) =>
    Math.round(
      Math.min(points * Math.max(fontScale, 1), Math.max(height * SHEET_SHARE, height - MIN_MAP_HEIGHT)),
    ),
  );

const getSheetHeight = (area) => {
  if (!area) return COUNTRY_SHEET_HEIGHT;
  return AREA_SHEET_HEIGHT + (area.subCities.length > 0 ? CHIP_ROW_HEIGHT : 0);
};

/** Returns what covers the map. The chips make way for an area's expanded sheet. */
export const getLayout = (stage, { area, isExpanded }) => {
  const snapPoints = getSnapPoints(stage, getSheetHeight(area));
  const hasChips = !(area && isExpanded);
  const padding = {
    top: stage.topInset + (hasChips ? CHIP_ROW_HEIGHT : 0),
    bottom: snapPoints[isExpanded ? 1 : 0],
  };
  const frame = { width: stage.width, height: stage.height - padding.top - padding.bottom };
  return { snapPoints, hasChips, padding, frame };
};

const getInsetFrame = (stage, state, margin) => {
  const { width, height } = getLayout(stage, state).frame;
  return { width: width - 2 * margin, height: Math.max(height - 2 * margin, height / 2) };
};

/** Returns the camera that shows `area`, or without one the whole country, above the expanded sheet. */
export const getAreaCamera = (stage, area) => {
  const frame = getInsetFrame(stage, { area, isExpanded: true }, area ? AREA_MARGIN : COUNTRY_MARGIN);
  return fitCamera(area?.bounds ?? COUNTRY_BOUNDS, frame, MAX_AREA_ZOOM);
};

const getCameraAt = ({ lat, lng }, zoom) => ({ lat, lng, zoom, pitch: getMaxPitch(zoom) });

/** Returns the camera that spreads a cluster's places above the collapsed sheet, at least one level closer. */
export const getClusterCamera = (stage, area, bounds, currentZoom) => {
  const frame = getInsetFrame(stage, { area, isExpanded: false }, CLUSTER_MARGIN);
  const camera = fitCamera(bounds, frame, CLUSTER_ZOOM);
  return getCameraAt(camera, clamp(camera.zoom, currentZoom + 1, MAX_ZOOM));
};

export const getTownCamera = (town) => getCameraAt(town, TOWN_ZOOM);

export const getUserCamera = (position) => getCameraAt(position, USER_ZOOM);

/** From this zoom level the user is inside a town, and the fills give way to its streets. */
export const getStreetZoom = (areaCamera) =>
  clamp(areaCamera.zoom + 1.5, MIN_STREET_ZOOM, MAX_AREA_ZOOM + 0.5);

/** The wall halves with each whole zoom level past `areaCamera`, so it keeps about its height on screen. */
export const getWallDegrees = (areaCamera, currentZoom) =>
  WALL_HEIGHT * getDegreesPerPoint(areaCamera.zoom + Math.max(Math.round(currentZoom - areaCamera.zoom), 0));
