import { uploadPhoto } from './media-service';
import { createReview, updateReview } from './review-service';
import { matchesReview } from '../utils/review-content';

/** Neither the device nor the server has the photo any more. */
export class LostPhotoError extends Error {
  constructor(photoId) {
    super(`Photo ${photoId} has no media key and no local file`);
    this.name = 'LostPhotoError';
  }
}

const findMissingPhotoIndex = (error) =>
  error.code === 'photo_missing' ? Number(Object.keys(error.fields)[0].split('.')[1]) : undefined;

/**
 * Makes one attempt to upload the photos of an outbox item and to post its review, and resolves with that review.
 * It stores each media key as it arrives, so that the next attempt continues where this one failed.
 * @param {ReturnType<import('../runtime').createRuntime>} runtime
 * @param {import('../stores/outbox-store').OutboxItem} item
 */
export const deliverReview = async (runtime, item, signal) => {
  const { adapters, apiClient, stores } = runtime;
  let { photos } = item;

  const reportProgress = (uploadingPhoto, fraction = 0) => {
    const getFraction = (photo) => (photo === uploadingPhoto ? fraction : Number(Boolean(photo.key)));
    const progress = Object.fromEntries(photos.map((photo) => [photo.id, getFraction(photo)]));
    stores.outboxProgress.getState().setProgress(item.id, progress);
  };

  const setPhotoKey = (changedPhoto, key) => {
    photos = photos.map((photo) => (photo === changedPhoto ? { ...photo, key } : photo));
    if (!signal.aborted) stores.outbox.getState().updateItem(item.id, { photos });
    reportProgress();
  };

  const uploadRemainingPhotos = async () => {
    for (const photo of photos.filter(({ key }) => !key)) {
      const uri = photo.path && (await adapters.fileStore.getUri(photo.path));
      if (!uri) throw new LostPhotoError(photo.id);
      const onProgress = (fraction) => photos.includes(photo) && reportProgress(photo, fraction);
      setPhotoKey(photo, await uploadPhoto(runtime, uri, { signal, onProgress }));
    }
  };

  const postReview = async () => {
    const content = { rating: item.rating, text: item.text, photoKeys: photos.map(({ key }) => key) };
    if (item.editedReviewId) return updateReview(apiClient, item.editedReviewId, content, signal);
    const review = await createReview(apiClient, { id: item.id, placeId: item.place.id, ...content }, signal);
    // An earlier attempt can have been committed before the user changed the item.
    return matchesReview({ ...item, photos }, review)
      ? review
      : updateReview(apiClient, item.id, content, signal);
  };

  reportProgress();
  // The server names one missing photo at a time, and each photo may be missing once.
  for (let repairCount = 0; ; repairCount += 1) {
    await uploadRemainingPhotos();
    try {
      return await postReview();
    } catch (error) {
      const missingPhoto = photos[findMissingPhotoIndex(error)];
      if (!missingPhoto || repairCount === photos.length) throw error;
      setPhotoKey(missingPhoto, undefined);
    }
  }
};
