import { useMemo, useState } from 'react';

import { findAreaAt, getArea, getZone } from '../utils/map/atlas';
import { getAreaCamera, getClusterCamera, getLayout, getStreetZoom } from '../utils/map/layout';

/**
 * Holds what the user selected on the map, and derives the cameras and the layout from it.
 * `camera` is where the map was last sent. `currentCamera` is where it is, after any gesture.
 * @param {import('../utils/map/layout').Stage} stage
 */
export const useMapSelection = (atlas, stage) => {
  const [areaId, setAreaId] = useState();
  // Each action makes a new focus, so that repeating it flies the camera again.
  const [focus, setFocus] = useState({});
  const [isExpanded, setIsExpanded] = useState(true);
  const [idle, setIdle] = useState(null);

  const area = getArea(atlas, areaId);
  const areaCamera = getAreaCamera(stage, area);
  // The focus holds the area as it was when selected, so that new counts do not move the camera.
  const camera = useMemo(() => focus.camera ?? getAreaCamera(stage, focus.area), [focus, stage]);
  const currentCamera = idle?.target === camera ? idle.camera : camera;

  /** Among streets, a gesture selects the area under the camera, so that its pins load without a tap. */
  const followCamera = (idleCamera) => {
    const isFlightEnd = idle?.target !== camera;
    setIdle({ target: camera, camera: idleCamera });
    if (isFlightEnd || idleCamera.zoom < getStreetZoom(areaCamera)) return;
    const subCity = area?.zoneId && findAreaAt(atlas.subCities, idleCamera);
    const centerArea = subCity || findAreaAt(atlas.zones, idleCamera);
    if (!centerArea || centerArea === area) return;
    setAreaId(centerArea.id);
    setIsExpanded(false);
  };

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
    followCamera,
    /** Without `nextArea`, returns to the whole country. `streetCamera` shows a part of it instead of all. */
    selectArea: (nextArea, streetCamera) => {
      setAreaId(nextArea?.id);
      setFocus({ area: nextArea, camera: streetCamera });
      setIsExpanded(!streetCamera);
    },
    zoomToCluster: ({ bounds }) => {
      setFocus({ camera: getClusterCamera(stage, area, bounds, currentCamera.zoom) });
      setIsExpanded(false);
    },
  };
};
