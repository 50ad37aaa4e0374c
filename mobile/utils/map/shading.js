import { countPlaces } from './atlas';

/** Above 1, so that fewer areas take the strong shades and those stand out. */
const RANK_EXPONENT = 1.5;

/**
 * Returns the function from an area to its colour in `shades`. It follows the area's rank, since
 * on a linear scale Addis Ababa would leave every other zone in the first shade.
 */
export const createShading = (areas, category, shades, emptyColor) => {
  const counts = areas.map((area) => countPlaces(area, category)).filter((count) => count > 0);
  return (area) => {
    const count = countPlaces(area, category);
    if (count === 0) return emptyColor;
    const rank = counts.filter((other) => other <= count).length / counts.length;
    return shades[Math.round(rank ** RANK_EXPONENT * (shades.length - 1))];
  };
};
