import { arrangeSearchRows } from './search-layout';
import { buildPlace } from '../test/factories';

const arrangeUnreviewed = (totalCount, filters = {}) => {
  const results = Array.from({ length: Math.min(totalCount, 20) }, () => buildPlace());
  return {
    results,
    rows: arrangeSearchRows({ results, needsFirstReview: results, totalCount, reading: {} }, filters),
  };
};

const findBand = (rows) => rows.find((row) => row.type === 'firstReview');

describe('arrangeSearchRows', () => {
  it('leaves the three rows on each side of the band out of it', () => {
    const { results, rows } = arrangeUnreviewed(100);

    expect(rows[3].places).toEqual(results.slice(6));
  });

  it('keeps every place in the band of a short list', () => {
    const { results, rows } = arrangeUnreviewed(4, { category: 'landmark' });

    expect(findBand(rows).places).toEqual(results);
  });

  it('separates the band of a short list from the rows', () => {
    const { rows } = arrangeUnreviewed(12);

    expect(rows.slice(-2).map((row) => row.type)).toEqual(['suggestions', 'firstReview']);
  });

  it('has no band in a list ordered by distance', () => {
    expect(findBand(arrangeUnreviewed(100, { sort: 'distance' }).rows)).toBeUndefined();
  });

  it('has no band for a name with one match', () => {
    expect(findBand(arrangeUnreviewed(1).rows)).toBeUndefined();
  });
});
