import { useState } from 'react';

import { useDebouncedValue } from './use-debounced-value';
import { usePosition } from './use-position';
import { changeFilter, hasFilters, pickFilters, toSearchParams } from '../utils/search-filters';

/** Holds the Search tab's text and filters. New `routeParams`, from Home or the map, start a new search. */
export const useSearchState = (routeParams) => {
  const position = usePosition();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(() => pickFilters(routeParams));
  // `readCategory` and `readArea`, set to false when the user removes that reading of the text.
  const [readingParams, setReadingParams] = useState({});
  const debouncedText = useDebouncedValue(text.trim());
  const query = text.trim() && debouncedText;

  const changeText = (value) => {
    setText(value);
    setReadingParams({});
  };

  const [appliedParams, setAppliedParams] = useState(routeParams);
  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    if (routeParams) {
      changeText('');
      setFilters(pickFilters(routeParams));
    }
  }

  return {
    text,
    query,
    filters,
    isActive: query !== '' || hasFilters(filters),
    params: { q: query || undefined, ...readingParams, ...toSearchParams(filters, position) },
    changeText,
    setFilter: (name, value) => setFilters((current) => changeFilter(current, name, value)),
    clearFilters: () => setFilters({}),
    removeReading: (paramName) => setReadingParams((current) => ({ ...current, [paramName]: false })),
    resetSearch: () => {
      changeText('');
      setFilters({});
    },
  };
};
