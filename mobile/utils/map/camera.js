// A camera is { lat, lng, zoom, pitch } with heading 0. `zoom` is on Google's scale, where the
// world is 256 points wide at zoom 0. A frame is the { width, height } of the uncovered map.

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;
export const FLIGHT_DURATION_MS = 600;

/** The least distance between two markers, in points. */
const MARKER_SPACING = 50;
/** Markers are loaded for more than the frame, since a pitched camera sees further at the top. */
const VIEWPORT_OVERSCAN = 1.2;
const TILE_SIZE = 256;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** Returns the degrees of longitude that one point of the screen covers at the camera's target. */
export const getDegreesPerPoint = (zoom) => 360 / (TILE_SIZE * 2 ** zoom);

/** Google Maps allows 30° up to zoom 10, rising to 45° at zoom 14. */
export const getMaxPitch = (zoom) => clamp(30 + (zoom - 10) * 3.75, 30, 45);

/** Returns the pitched camera that shows all of `bounds` in `frame`, at no more than `maxZoom`. */
export const fitCamera = ({ west, south, east, north }, frame, maxZoom = MAX_ZOOM) => {
  const lat = (south + north) / 2;
  const projectedHeight =
    ((north - south) / Math.cos(toRadians(lat))) * Math.cos(toRadians(getMaxPitch(MIN_ZOOM)));
  const degreesPerPoint = Math.max((east - west) / frame.width, projectedHeight / frame.height);
  const zoom = clamp(Math.log2(getDegreesPerPoint(0) / degreesPerPoint), MIN_ZOOM, maxZoom);
  return { lat, lng: (west + east) / 2, zoom, pitch: getMaxPitch(zoom) };
};

/** Returns the markers route's viewport. It snaps to a grid, so that a small move repeats the request. */
export const getMarkerViewport = (camera, frame) => {
  const spacing = MARKER_SPACING * getDegreesPerPoint(Math.round(camera.zoom * 2) / 2);
  const degreesPerPoint = getDegreesPerPoint(camera.zoom) * VIEWPORT_OVERSCAN;
  const halfWidth = (frame.width / 2) * degreesPerPoint;
  const halfHeight = ((frame.height / 2) * degreesPerPoint) / Math.cos(toRadians(camera.pitch));
  const snap = (degrees, round, limit) =>
    Number(clamp(round(degrees / spacing) * spacing, -limit, limit).toFixed(6));
  return {
    west: snap(camera.lng - halfWidth, Math.floor, 180),
    south: snap(camera.lat - halfHeight, Math.floor, 90),
    east: snap(camera.lng + halfWidth, Math.ceil, 180),
    north: snap(camera.lat + halfHeight, Math.ceil, 90),
    spacing: Number(spacing.toFixed(6)),
  };
};
