import { useQuery } from '@tanstack/react-query';

import { useRuntime } from './use-runtime';

/** Returns the URI of the file at `path` in the file store, once it is known. `path` is optional. */
export const useFileUri = (path) => {
  const { fileStore } = useRuntime().adapters;
  return useQuery({
    queryKey: ['file-uri', path],
    queryFn: () => fileStore.getUri(path),
    enabled: Boolean(path),
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
};
