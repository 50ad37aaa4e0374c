import { fetchZones, hasStoredZones, storeZones } from './zone-service';

export const IDLE_DELAY_MS = 3000;

/**
 * Stores the zones once no query has loaded for IDLE_DELAY_MS, so that the map opens at once, also offline.
 * A query that starts meanwhile aborts the download, which would halve its share of a slow link.
 */
export const startZonePrefetch = ({ adapters: { fileStore }, apiClient, queryClient }) => {
  let timer;
  let controller;

  const prefetchZones = async () => {
    controller = new AbortController();
    const { signal } = controller;
    if (!(await hasStoredZones(fileStore))) {
      // A timeout would mark the app offline, although nobody is waiting for this response.
      await storeZones(fileStore, await fetchZones(apiClient, { signal, timeout: 0 }));
    }
    unsubscribe();
  };

  const cancelPrefetch = () => {
    clearTimeout(timer);
    controller?.abort();
  };

  const schedulePrefetch = () => {
    cancelPrefetch();
    // After a failure, the next query's end schedules another attempt.
    if (queryClient.isFetching() === 0)
      timer = setTimeout(() => prefetchZones().catch(() => {}), IDLE_DELAY_MS);
  };

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated') schedulePrefetch();
  });
  return () => {
    unsubscribe();
    cancelPrefetch();
  };
};
