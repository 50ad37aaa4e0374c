// The children of a native map may be removed anywhere, but added only at the end and never updated:
// - Polygons have no zIndex under the New Architecture, and draw in the order in which they were added.
// - On iOS, a polygon whose props change is added again, on top.
// - On Android, a child inserted before others replaces one in the map's list, which is then never removed.
import { useState } from 'react';

const layerIds = new WeakMap();
let layerCount = 0;

const getLayerId = (layer) => {
  if (!layerIds.has(layer)) layerIds.set(layer, (layerCount += 1));
  return layerIds.get(layer);
};

/** Returns a React key that changes when any of `layers` is another array, to remount what lies above them. */
export const getLayersKey = (layers) => layers.map(getLayerId).join();

/** Returns `markers` with those that were already mounted first, in their mounted order. */
export const useMountOrder = (markers) => {
  const [mountedKeys, setMountedKeys] = useState([]);
  const markersByKey = new Map(markers.map((marker) => [marker.key, marker]));
  const keys = [...new Set([...mountedKeys.filter((key) => markersByKey.has(key)), ...markersByKey.keys()])];
  if (keys.join() !== mountedKeys.join()) setMountedKeys(keys);
  return keys.map((key) => markersByKey.get(key));
};
