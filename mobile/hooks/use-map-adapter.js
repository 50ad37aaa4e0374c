import { useIsOffline } from './use-connection';
import { useRuntime } from './use-runtime';

/** Returns the entry point's map. `hasStreets` is false while the base map cannot load. */
export const useMapAdapter = () => {
  const { map } = useRuntime().adapters;
  const isOffline = useIsOffline();
  return { ...map, hasStreets: map.hasStreets && !isOffline };
};
