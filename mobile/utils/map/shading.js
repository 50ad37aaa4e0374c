import { countPlaces } from './atlas';
import { clamp } from './camera';

/**
 * Returns the function from an area to its colour in `shades`. The scale is logarithmic, since
 * Addis Ababa has a hundred times the places of a typical zone.
 */
export const createShading = (areas, category, shades, emptyColor) => {
  const counts = areas.map((area) => countPlaces(area, category)).filter((count) => count > 0);
  counts.sort((first, second) => first - second);
  // The lowest and highest tenth share the end shades, so that outliers do not flatten the rest.
  const outlierCount = Math.floor(counts.length / 10);
  const [low, high] = [counts[outlierCount], counts.at(-1 - outlierCount)].map(Math.log);
  return (area) => {
    const count = countPlaces(area, category);
    if (count === 0) return emptyColor;
    const fraction = high > low ? (Math.log(count) - low) / (high - low) : 1;
    return shades[Math.round(clamp(fraction, 0, 1) * (shades.length - 1))];
  };
};
