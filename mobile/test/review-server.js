import { buildReview } from './factories';
import { createFakeServer, Refusal } from './fake-server';

/**
 * Returns a fake server that stores photos and reviews by the rules of the real one. `photos` maps a
 * media key to the uploaded content, and `reviews` maps an id to its review.
 */
export const createReviewServer = (handlers) => {
  const photos = new Map();
  const reviews = new Map();
  let uploadCount = 0;

  const storeReview = (review) => {
    const missingIndex = review.photoKeys.findIndex((key) => !photos.has(key));
    if (missingIndex >= 0) {
      throw new Refusal(422, {
        code: 'photo_missing',
        fields: { [`photoKeys.${missingIndex}`]: 'Missing.' },
      });
    }
    reviews.set(review.id, review);
    return review;
  };

  const server = createFakeServer({
    'POST /media': ({ body }) => {
      uploadCount += 1;
      photos.set(`key-${uploadCount}`, body.getAll('file')[0]);
      return { key: `key-${uploadCount}` };
    },
    'POST /reviews': ({ body }) => reviews.get(body.id) ?? storeReview(buildReview(body)),
    'PUT /reviews/:id': ({ id, body }) => storeReview({ ...reviews.get(id), ...body }),
    ...handlers,
  });
  return Object.assign(server, { photos, reviews });
};
