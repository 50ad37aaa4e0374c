/** Returns the name of a place or an area in `language`. */
export const getName = (named, language) => (language === 'am' ? named.nameAm : named.nameEn);

/** Returns the name in the other language. */
export const getSecondaryName = (named, language) => (language === 'am' ? named.nameEn : named.nameAm);

/**
 * Returns a place's sub-city, or its city outside Addis Ababa.
 * @param {import('../types/api').components['schemas']['PlaceSummary']} place
 */
export const getLocality = (place, language) =>
  language === 'am' ? (place.subCityAm ?? place.cityAm) : (place.subCity ?? place.city);

/** Joins the parts of a line of details, leaving out the absent ones. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns the category and the locality of a place or a suggestion, as one line of details. */
export const describePlace = (place, t, language) =>
  joinDetails(t(`common.category.${place.category}`), getLocality(place, language));

/** Returns the display name of `author`, which is absent for a deleted account. */
export const getAuthorName = (author, t) => author?.displayName ?? t('common.deletedUser');
