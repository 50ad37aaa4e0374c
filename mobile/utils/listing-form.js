import { setShifts } from './hours-editing';
import { formatPhone, parsePhone } from './phone';

/** Returns the values of the listing form for `place`. The cover comes first among the photos. */
export const getListingValues = (place) => ({
  nameEn: place.nameEn,
  nameAm: place.nameAm,
  description: place.description ?? '',
  category: place.category,
  position: { lat: place.lat, lng: place.lng },
  phones: (place.phones.length > 0 ? place.phones.map(formatPhone) : ['']).map((number) => ({ number })),
  hours: setShifts(place.hours ?? [], [], []),
  photos: place.photoKeys.map((key) => ({ id: key, key })),
});

const toComparable = ({ nameEn, nameAm, description, category, position, phones, hours, photos }) => ({
  nameEn: nameEn.trim(),
  nameAm: nameAm.trim(),
  description: description.trim(),
  category,
  position,
  phones: phones.filter(({ number }) => number.trim()).map(({ number }) => parsePhone(number) ?? number),
  hours,
  photos,
});

/**
 * Returns the fields of `values` that differ from `initialValues`. Only those are sent, so that the
 * others keep their origin, follow later imports, and do not overwrite someone else's edit.
 */
export const getListingChanges = (initialValues, values) => {
  const initial = toComparable(initialValues);
  return Object.fromEntries(
    Object.entries(toComparable(values)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(initial[field]),
    ),
  );
};
