import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from './use-debounced-value';
import { usePagedQuery } from './use-paged-query';
import { usePhotoUpload } from './use-photo-upload';
import { useRequestId } from './use-request-id';
import { useApiClient } from './use-runtime';
import { useTranslation } from './use-translation';
import { CONTENT_QUERY_KEYS, useWrite } from './use-write';
import INPUT_LIMITS from '../constants/input-limits.json';
import {
  createCorrection,
  createSuggestion,
  fetchLikelyDuplicates,
  fetchMySuggestions,
  updateListing,
} from '../services/listing-service';
import { validateLength } from '../utils/text';

/** `mutate` takes the changed fields of the listing form, and uploads new `photos` first. */
export const useUpdateListing = (placeId) => {
  const { getKeys, progressById } = usePhotoUpload();
  const mutation = useWrite({
    send: async (client, { photos, ...changes }) =>
      updateListing(client, placeId, { ...changes, photoKeys: photos && (await getKeys(photos)) }),
    staleKeys: [...CONTENT_QUERY_KEYS, ['zones']],
    successMessage: useTranslation().t('owner.saved'),
  });
  return { ...mutation, progressById };
};

export const useSubmitCorrection = (placeId) => {
  const addId = useRequestId();
  return useWrite({
    send: (client, correction) => createCorrection(client, addId({ placeId, ...correction })),
    staleKeys: [['moderation']],
    successMessage: useTranslation().t('moderation.report.sent'),
  });
};

export const useSubmitSuggestion = () => {
  const addId = useRequestId();
  return useWrite({
    send: (client, { name, category, position }) =>
      createSuggestion(client, addId({ name, category, ...position })),
    staleKeys: [['me', 'suggestions'], ['moderation']],
  });
};

export const useMySuggestions = () => {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['me', 'suggestions'],
    fetchPage: (options) => fetchMySuggestions(apiClient, options),
    staleTime: 0,
  });
};

/** Returns the listed places that a suggestion may repeat, once it has a name, a category and a position. */
export const useLikelyDuplicates = ({ name, category, lat, lng }) => {
  const apiClient = useApiClient();
  const { t } = useTranslation();
  const params = { name: useDebouncedValue(name.trim()), category, lat, lng };
  const { data } = useQuery({
    queryKey: ['places', 'duplicates', params],
    queryFn: ({ signal }) => fetchLikelyDuplicates(apiClient, params, signal),
    placeholderData: keepPreviousData,
    enabled:
      !validateLength(params.name, INPUT_LIMITS.PlaceName, t) && Boolean(category) && lat !== undefined,
  });
  return data?.places ?? [];
};
