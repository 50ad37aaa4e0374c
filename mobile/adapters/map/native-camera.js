// Google Maps positions its camera by `zoom`, and Apple Maps by `altitude`. Each ignores the other.
import { getDegreesPerPoint, toRadians } from '../../utils/map/camera';

const METERS_PER_DEGREE = 111_320;
const APPLE_FIELD_OF_VIEW_DEGREES = 30;

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const fromCoordinate = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

const getAltitude = ({ lat, zoom, pitch }, viewHeight) => {
  const visibleMeters = viewHeight * getDegreesPerPoint(zoom) * METERS_PER_DEGREE * Math.cos(toRadians(lat));
  const distance = visibleMeters / 2 / Math.tan(toRadians(APPLE_FIELD_OF_VIEW_DEGREES / 2));
  return distance * Math.cos(toRadians(pitch));
};

export const toNativeCamera = (camera, viewHeight) => ({
  center: toCoordinate(camera),
  heading: 0,
  pitch: camera.pitch,
  zoom: camera.zoom,
  altitude: getAltitude(camera, viewHeight),
});

export const fromNativeCamera = ({ center, pitch, zoom, altitude }, viewHeight) => {
  const camera = { ...fromCoordinate(center), pitch };
  return { ...camera, zoom: zoom ?? Math.log2(getAltitude({ ...camera, zoom: 0 }, viewHeight) / altitude) };
};
