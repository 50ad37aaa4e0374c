/**
 * Groups `places` on the device into markers that are at least `spacing` degrees apart. Each lists its places.
 * @returns {Omit<import('../../types/api').components['schemas']['MapMarker'], 'bounds'>[]}
 */
export const groupPlaces = (places, spacing) => {
  const groups = [];
  for (const place of places) {
    const group = groups.find(([{ lat, lng }]) => Math.hypot(lat - place.lat, lng - place.lng) < spacing);
    if (group) group.push(place);
    else groups.push([place]);
  }
  return groups.map((group) => {
    const [{ id, lat, lng }] = group;
    return { id, lat, lng, placeCount: group.length, places: group };
  });
};
