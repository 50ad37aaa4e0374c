import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import { useApiClient } from './use-runtime';
import { useSnapshot } from './use-saved-places';
import { getPlaceQueryOptions } from '../services/place-cache';
import { fetchAreas, searchPlaces } from '../services/place-service';

const AREA_LIST_LIMIT = 40;

const getUtcDate = () => new Date().toISOString().slice(0, 10);

const mergePages = ({ pages }) => ({ ...pages[0], results: pages.flatMap((page) => page.results) });

/** Searches on the device's UTC date. `data` is the first page, with the results of all loaded pages. */
export const usePlaceSearch = (params) => {
  const client = useApiClient();
  const datedParams = { ...params, date: getUtcDate() };
  return usePagedQuery({
    queryKey: ['places', datedParams],
    fetchPage: ({ cursor, signal }) => searchPlaces(client, { ...datedParams, cursor }, signal),
    select: mergePages,
    placeholderData: keepPreviousData,
  });
};

/** Loads a place. A saved place shows its snapshot at once, until the server answers. */
export const usePlace = (placeId, options) => {
  const client = useApiClient();
  const snapshot = useSnapshot(placeId);
  const query = useQuery({ ...getPlaceQueryOptions(client, placeId), ...options });
  const isRemoved = query.error?.status === 404;
  return { ...query, data: isRemoved ? undefined : (query.data ?? snapshot?.place) };
};

export const useAreas = (params, { isEnabled = true } = {}) => {
  const client = useApiClient();
  return useQuery({
    queryKey: ['areas', params],
    queryFn: ({ signal }) => fetchAreas(client, { ...params, limit: AREA_LIST_LIMIT }, signal),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
};
