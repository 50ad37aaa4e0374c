import { getDegreesPerPoint, getMaxPitch, toRadians } from '../../utils/map/camera';

const FIELD_OF_VIEW_DEGREES = 30;
/** A vertex behind the camera is drawn at this fraction of the camera's distance. */
const NEAR_PLANE = 0.05;

const toMercator = (lat) => (Math.asinh(Math.tan(toRadians(lat))) * 180) / Math.PI;
const fromMercator = (y) => (Math.atan(Math.sinh(toRadians(y))) * 180) / Math.PI;

/** Returns the perspective view of a Web Mercator plane, with Google's limit on the pitch. */
export const createProjection = (camera, { width, height }, padding = { top: 0, bottom: 0 }) => {
  const pitch = toRadians(Math.min(camera.pitch, getMaxPitch(camera.zoom)));
  const [sinPitch, cosPitch] = [Math.sin(pitch), Math.cos(pitch)];
  const degreesPerPoint = getDegreesPerPoint(camera.zoom);
  const distance = height / 2 / Math.tan(toRadians(FIELD_OF_VIEW_DEGREES / 2));
  const center = { x: width / 2, y: (height + padding.top - padding.bottom) / 2 };
  const cameraY = toMercator(camera.lat);

  return {
    project: ({ lat, lng }) => {
      const minNorth = ((NEAR_PLANE - 1) * distance) / sinPitch;
      const north = Math.max((toMercator(lat) - cameraY) / degreesPerPoint, minNorth);
      const scale = distance / (distance + north * sinPitch);
      return {
        x: center.x + ((lng - camera.lng) / degreesPerPoint) * scale,
        y: center.y - north * cosPitch * scale,
      };
    },
    unproject: ({ x, y }) => {
      const up = center.y - y;
      const north = (up * distance) / (distance * cosPitch - up * sinPitch);
      const scale = distance / (distance + north * sinPitch);
      return {
        lat: fromMercator(cameraY + north * degreesPerPoint),
        lng: camera.lng + ((x - center.x) / scale) * degreesPerPoint,
      };
    },
  };
};
