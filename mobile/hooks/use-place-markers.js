import { useIsOffline } from './use-connection';
import { useSaves } from './use-saved-places';
import { useMarkers } from './use-zones';
import { containsPosition } from '../utils/map/geometry';
import { groupPlaces } from '../utils/map/saved-markers';

/** Returns the markers of `area` and their query. While offline, they are those of its saved places. */
export const usePlaceMarkers = (area, category, viewport) => {
  const query = useMarkers(area, category, viewport);
  const saves = useSaves();
  const isOffline = useIsOffline();
  if (!isOffline || !area) return { query, markers: query.data?.markers ?? [] };

  const places = saves
    .map(({ place }) => place)
    .filter((place) => !category || place.category === category)
    .filter((place) => (area.zoneId ? containsPosition(area.polygons, place) : place.zoneId === area.id));
  return { query, markers: groupPlaces(places, viewport.spacing) };
};
