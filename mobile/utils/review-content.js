/** Returns the rating, text and photos of a posted review as a draft holds them, or those of an empty draft. */
export const getDraftContent = (review) => ({
  rating: review?.rating ?? 0,
  text: review?.text ?? '',
  photos: review?.photoKeys.map((key) => ({ id: key, key })) ?? [],
});

/** Tells whether `draft` would change nothing in `review`. Without a review, it tells whether `draft` is empty. */
export const matchesReview = (draft, review) => {
  const posted = getDraftContent(review);
  return (
    draft.rating === posted.rating &&
    draft.text.trim() === posted.text &&
    draft.photos.length === posted.photos.length &&
    draft.photos.every(({ key }, index) => key === posted.photos[index].key)
  );
};

/** Tells whether `place` takes a review from the viewer: it is open, and the viewer does not own it. */
export const canReviewPlace = (place) => place.status === 'active' && !place.viewer?.isOwner;
