import { useQuery } from '@tanstack/react-query';

import { useApiClient, useRuntime } from './use-runtime';
import { fetchMarkers, fetchZones, readStoredZones, storeZones } from '../services/zone-service';
import { createAtlas } from '../utils/map/atlas';

const ZONES_KEY = ['zones'];
const ZONES_STALE_TIME_MS = 10 * 60_000;

/** Shows the copy on the device first, then replaces it. A storage failure does not fail the query. */
const loadZones = async ({ adapters: { fileStore, crashReporter }, apiClient, queryClient }) => {
  if (!queryClient.getQueryData(ZONES_KEY)) {
    const stored = await readStoredZones(fileStore).catch(crashReporter.report);
    if (stored) queryClient.setQueryData(ZONES_KEY, stored, { updatedAt: 0 });
  }
  const zoneList = await fetchZones(apiClient);
  await storeZones(fileStore, zoneList).catch(crashReporter.report);
  return zoneList;
};

/** The query's data is an Atlas. */
export const useAtlas = ({ isEnabled = true } = {}) => {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ZONES_KEY,
    queryFn: () => loadZones(runtime),
    select: createAtlas,
    staleTime: ZONES_STALE_TIME_MS,
    networkMode: 'offlineFirst',
    enabled: isEnabled,
  });
};

/** Loads the markers of `area`, a zone or a sub-city. Its old markers stay while a new viewport loads. */
export const useMarkers = (area, category, viewport) => {
  const apiClient = useApiClient();
  const scope = area?.zoneId ? { zoneId: area.zoneId, subCityId: area.id } : { zoneId: area?.id };
  return useQuery({
    queryKey: ['places', 'markers', area?.id, category, viewport],
    queryFn: ({ signal }) => fetchMarkers(apiClient, { ...scope, category, ...viewport }, signal),
    placeholderData: (previous, previousQuery) =>
      area && previousQuery?.queryKey[2] === area.id ? previous : undefined,
    enabled: Boolean(area),
  });
};
