import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/use-theme';
import { toSvgPath } from '../../utils/map/geometry';

const VIEW_SIZE = 200;
const VIEW_BOX = `${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`;

export const AreaSilhouette = memo(({ area, size }) => {
  const { colors } = useTheme();
  const { west, south, east, north } = area.bounds;
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const scale = VIEW_SIZE / Math.max(east - west, north - south);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <Path d={toSvgPath(area.polygons, center, scale)} fill={colors.primary} fillRule="evenodd" />
    </Svg>
  );
});
AreaSilhouette.displayName = 'AreaSilhouette';
