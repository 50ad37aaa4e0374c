import { ETHIOPIA_POSITION } from './communities';
import { toVector } from './projection';

/** Shows Ethiopia, Europe and the east of North America. */
export const INITIAL_ORIENTATION = { lat: 24, lng: -6, zoom: 1 };

const HOME_WEIGHT = 0.6;
const MAX_AUTOMATIC_ZOOM = 2.6;
/** A community nearer to Ethiopia than this, in radians, is shown zoomed in. */
const UNZOOMED_ANGLE = 1.1;

/** Seen from directly above, the route would be a straight line. */
const SOUTHWARD_DEGREES = 22;

const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Returns the orientation that shows `community` near the center, with its route to Ethiopia. */
export const getOrientation = (community) => {
  const [target, home] = [community, ETHIOPIA_POSITION].map(({ lat, lng }) => toVector([lng, lat]));
  const [x, y, z] = target.map((value, axis) => value + home[axis] * HOME_WEIGHT);
  const angle = Math.acos(target.reduce((sum, value, axis) => sum + value * home[axis], 0));
  const zoom = Math.min(Math.max(UNZOOMED_ANGLE / angle, 1), MAX_AUTOMATIC_ZOOM);
  return {
    lat: toDegrees(Math.atan2(y, Math.hypot(x, z))) - SOUTHWARD_DEGREES / zoom ** 2,
    lng: toDegrees(Math.atan2(x, z)),
    zoom,
  };
};

/** Returns the longitude equal to `lng` that is nearest to `currentLng`, so that the globe turns the short way. */
export const getNearestLongitude = (lng, currentLng) => lng + 360 * Math.round((currentLng - lng) / 360);
