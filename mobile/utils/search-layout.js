const ROWS_ABOVE_BAND = 3;
const ROWS_BESIDE_BAND = 2 * ROWS_ABOVE_BAND;
const PAGE_SIZE = 20;

const toRow = (place) => ({ id: place.id, type: 'place', place });

const toBands = (type, places) => (places.length > 0 ? [{ id: type, type, places }] : []);

/**
 * Orders a search's rows so that "Needs a first review" is never beside a row of the same place.
 * In a long list it follows the third result and leaves out its neighbours. In a short list it keeps
 * every place and comes last, below the suggestions; a short search by name has no such band.
 * Nor has a list ordered by distance, which the band would interrupt with places from anywhere.
 * @param {import('../types/api').components['schemas']['SearchPage']} page
 */
export const arrangeSearchRows = ({ results, needsFirstReview, totalCount, reading }, filters) => {
  const rows = results.map(toRow);
  const suggestions = results.length >= totalCount ? [{ id: 'suggestions', type: 'suggestions' }] : [];
  if (filters.sort === 'distance') return [...rows, ...suggestions];
  if (totalCount <= PAGE_SIZE) {
    const isBrowsing = Boolean(filters.category ?? reading.category) || totalCount > ROWS_BESIDE_BAND;
    return [...rows, ...suggestions, ...toBands('firstReview', isBrowsing ? needsFirstReview : [])];
  }
  const neighbourIds = results.slice(0, ROWS_BESIDE_BAND).map((place) => place.id);
  const bandPlaces = needsFirstReview.filter((place) => !neighbourIds.includes(place.id));
  return [
    ...rows.slice(0, ROWS_ABOVE_BAND),
    ...toBands('firstReview', bandPlaces),
    ...rows.slice(ROWS_ABOVE_BAND),
    ...suggestions,
  ];
};
