import { formatNumber } from './format-number';

const EARTH_RADIUS_METERS = 6_371_000;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the great-circle distance between two `{ lat, lng }` positions. */
export const getDistanceMeters = (from, to) => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
};

export const formatDistance = (meters, t) => {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < 1000) return t('common.meters', { distance: roundedMeters });
  const kilometers = meters / 1000;
  return t('common.kilometers', {
    distance: formatNumber(Number(kilometers.toFixed(kilometers < 10 ? 1 : 0))),
  });
};
