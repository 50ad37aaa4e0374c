import { ETHIOPIA_BOUNDS } from './atlas';

const POSITION_PATTERN = /^\(?(\d+(?:\.\d+)?)°?\s*N?[\s,;፣]+(\d+(?:\.\d+)?)°?\s*E?\)?$/i;
const DECIMAL_COUNT = 5;

export const formatPosition = ({ lat, lng }) =>
  `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;

/** Reads "9.03, 38.74", as map apps copy it. Returns null unless it lies within Ethiopia's bounds. */
export const parsePosition = (text) => {
  const [lat, lng] = POSITION_PATTERN.exec(text.trim())?.slice(1).map(Number) ?? [];
  const { west, south, east, north } = ETHIOPIA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east ? { lat, lng } : null;
};
