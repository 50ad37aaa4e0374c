import { fetchMyClaims } from '../services/claim-service';
import { usePagedQuery } from './use-paged-query';
import { useApiClient } from './use-runtime';

export const useMyClaims = () => {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['me', 'claims'],
    fetchPage: (options) => fetchMyClaims(apiClient, options),
    staleTime: 0,
  });
};
