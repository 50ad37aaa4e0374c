import { useDebouncedValue } from './use-debounced-value';
import { useAreas } from './use-places';
import { findAreaAt } from '../utils/map/atlas';

const MAX_TOWN_COUNT = 8;

/** Returns the towns that match `text`, each with its `zone` of `atlas`. There are none while offline. */
export const useTowns = (atlas, text) => {
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query);
  const {
    data = [],
    isFetching,
    isPlaceholderData,
    isPaused,
  } = useAreas({ level: 'city', q: debouncedQuery }, { isEnabled: debouncedQuery !== '' });
  const isOutdated = query === '' || (isPlaceholderData && isPaused);
  return {
    towns: (isOutdated ? [] : data.slice(0, MAX_TOWN_COUNT))
      .map((town) => ({ ...town, zone: findAreaAt(atlas.zones, town) }))
      .filter(({ zone }) => zone),
    isSearching: isFetching || query !== debouncedQuery,
  };
};
