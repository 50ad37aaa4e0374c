import { useMemo } from 'react';

import { useMapColors } from './use-map-colors';
import { createColumnPolygons, createColumns } from '../utils/map/columns';
import {
  createCountryWall,
  createRaisedArea,
  createShadedZones,
  createStreetLevelBorders,
  dimColors,
} from '../utils/map/layers';
import { getWallDegrees } from '../utils/map/layout';

const MAX_COLUMN_ZOOM = 7;

/** Returns the map's layers, lowest first, and the columns among them. The lower layers change least often. */
export const useMapLayers = (atlas, category, { area, areaCamera, currentCamera, isStreetLevel }) => {
  const colors = useMapColors();
  const hasSelection = Boolean(area);
  const hasColumns = !hasSelection && currentCamera.zoom < MAX_COLUMN_ZOOM;
  const wallDegrees = hasSelection && !isStreetLevel ? getWallDegrees(areaCamera, currentCamera.zoom) : 0;

  const columns = useMemo(
    () => (hasColumns ? createColumns(atlas.zones, category) : []),
    [atlas, category, hasColumns],
  );
  const zoneColors = useMemo(() => (hasSelection ? dimColors(colors) : colors), [colors, hasSelection]);
  const wall = useMemo(() => createCountryWall(atlas.zones, colors), [atlas, colors]);
  const zones = useMemo(
    () => createShadedZones(atlas.zones, category, zoneColors),
    [atlas, category, zoneColors],
  );
  const subCities = useMemo(
    () => createShadedZones(atlas.subCities, category, zoneColors),
    [atlas, category, zoneColors],
  );
  const top = useMemo(() => {
    if (isStreetLevel) return createStreetLevelBorders([...atlas.zones, ...atlas.subCities], area, colors);
    return area
      ? createRaisedArea(area, wallDegrees, category, colors)
      : createColumnPolygons(columns, colors);
  }, [atlas, area, category, colors, columns, isStreetLevel, wallDegrees]);

  if (isStreetLevel) return { columns, layers: [top] };
  return { columns, layers: area?.zoneId ? [wall, zones, subCities, top] : [wall, zones, top] };
};
