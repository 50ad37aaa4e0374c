import { useMemo, useState } from 'react';

import { getArea, getZone } from '../utils/map/atlas';
import { getAreaCamera, getClusterCamera, getLayout, getStreetZoom } from '../utils/map/layout';

/**
 * Holds what the user selected on the map, and derives the cameras and the layout from it.
 * `camera` is where the map was last sent. `currentCamera` is where it is, after any gesture.
 * @param {import('../utils/map/layout').Stage} stage
 */
export const useMapSelection = (atlas, stage) => {
  // Each action makes a new focus, so that repeating it flies the camera again.
  const [focus, setFocus] = useState({});
  const [isExpanded, setIsExpanded] = useState(true);
  const [idle, setIdle] = useState(null);

  const area = getArea(atlas, focus.area?.id);
  const areaCamera = getAreaCamera(stage, area);
  // The focus holds the area as it was when selected, so that new counts do not move the camera.
  const camera = useMemo(() => focus.clusterCamera ?? getAreaCamera(stage, focus.area), [focus, stage]);
  const currentCamera = idle?.target === camera ? idle.camera : camera;

  return {
    area,
    zone: getZone(atlas, area),
    areaCamera,
    camera,
    currentCamera,
    isStreetLevel: currentCamera.zoom >= getStreetZoom(areaCamera),
    isExpanded,
    layout: getLayout(stage, { area, isExpanded }),
    setIsExpanded,
    setCurrentCamera: (idleCamera) => setIdle({ target: camera, camera: idleCamera }),
    /** Without `nextArea`, returns to the whole country. */
    selectArea: (nextArea) => {
      setFocus({ area: nextArea });
      setIsExpanded(true);
    },
    zoomToCluster: ({ bounds }) => {
      setFocus({ area, clusterCamera: getClusterCamera(stage, area, bounds, currentCamera.zoom) });
      setIsExpanded(false);
    },
  };
};
