import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useOutboxItems } from './use-outbox';
import { useRuntime } from './use-runtime';
import { useAccountId, useUser } from './use-session';
import { getDraftContent, matchesReview } from '../utils/review-content';

const summarizePlace = ({ id, nameEn, nameAm, category, city, cityAm, subCity, subCityAm, coverKey }) => ({
  id,
  nameEn,
  nameAm,
  category,
  city,
  cityAm,
  subCity,
  subCityAm,
  coverKey,
});

/**
 * The account's draft for `place`, which starts from its posted review if there is one. Every change is
 * stored at once. `place` has no `viewer` when only the draft's own copy of it is at hand.
 */
export const useReviewDraft = (place) => {
  const { outbox } = useRuntime().stores;
  const { getItem, removeItem, saveItem, storePhoto } = outbox.getState();
  const accountId = useAccountId();
  const user = useUser();
  const [storedItem] = useOutboxItems(place.id);
  const [id] = useState(() => storedItem?.id ?? randomUUID());
  const postedReview = place.viewer?.review;
  const initialItem = {
    id,
    accountId,
    place: summarizePlace(place),
    status: 'draft',
    ...getDraftContent(postedReview),
  };

  const getCurrentItem = () => {
    const item = getItem(id) ?? initialItem;
    // After a session expires, the place is a visitor's and does not tell of the posted review.
    return user && place.viewer ? { ...item, editedReviewId: postedReview?.id } : item;
  };

  const changeDraft = (changes) => {
    const changed = { ...getCurrentItem(), ...changes, status: 'draft', refusalMessage: undefined };
    if (matchesReview(changed, postedReview)) removeItem(id);
    else saveItem(changed);
  };

  return {
    draft: storedItem ?? initialItem,
    isStored: Boolean(storedItem),
    isEdit: Boolean(postedReview ?? storedItem?.editedReviewId),
    changeDraft,
    addPhoto: async (uri) => {
      const photo = await storePhoto(accountId, uri);
      changeDraft({ photos: [...getCurrentItem().photos, photo] });
    },
    removePhoto: (removed) =>
      changeDraft({ photos: getCurrentItem().photos.filter((photo) => photo.id !== removed.id) }),
    queueDraft: (values) =>
      saveItem({ ...getCurrentItem(), ...values, status: 'queued', refusalMessage: undefined }),
  };
};
