import { usePagedQuery } from './use-paged-query';
import { usePhotoUpload } from './use-photo-upload';
import { useApiClient } from './use-runtime';
import { useWrite } from './use-write';
import { createClaim, fetchMyClaims } from '../services/claim-service';

export const useMyClaims = () => {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['me', 'claims'],
    fetchPage: (options) => fetchMyClaims(apiClient, options),
    staleTime: 0,
  });
};

/** `mutate` takes `{ role, phone, documents }` and uploads the one document first. */
export const useSubmitClaim = (placeId) => {
  const { getKeys, progressById } = usePhotoUpload();
  const mutation = useWrite({
    send: async (client, { role, phone, documents }) => {
      const [docKey] = await getKeys(documents);
      return createClaim(client, { placeId, role, phone, docKey });
    },
    staleKeys: [['place', placeId], ['me'], ['moderation']],
  });
  return { ...mutation, progressById };
};
