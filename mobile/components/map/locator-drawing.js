import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useMapColors } from '../../hooks/use-map-colors';
import { useAtlas } from '../../hooks/use-zones';
import { findAreaAt, getArea } from '../../utils/map/atlas';
import { toSvgPath } from '../../utils/map/geometry';
import { createShading } from '../../utils/map/shading';
import { Pattern } from '../ui/pattern';

const HALF_WIDTH = 400;
const HALF_HEIGHT = 100;
/** The share of the drawing's height that the place's own area may take. */
const AREA_SHARE = 0.9;

/** The areas around `place`, which is at the center. It needs no base map, and no connection once the zones are stored. */
export const LocatorDrawing = ({ place }) => {
  const colors = useMapColors();
  const { data: atlas } = useAtlas();
  const ownArea = atlas && (findAreaAt(atlas.subCities, place) ?? getArea(atlas, place.zoneId));
  if (!ownArea) return <Pattern />;

  const { west, south, east, north } = ownArea.bounds;
  const scale = (2 * HALF_HEIGHT * AREA_SHARE) / Math.max(north - south, (east - west) / 2);
  const toPath = ({ polygons }) => toSvgPath(polygons, place, scale);
  const isVisible = ({ bounds }) =>
    Math.max(bounds.west - place.lng, place.lng - bounds.east) * scale < HALF_WIDTH &&
    Math.max(bounds.south - place.lat, place.lat - bounds.north) * scale < HALF_HEIGHT;
  const neighbours = [...atlas.zones, ...(ownArea.zoneId ? atlas.subCities : [])].filter(isVisible);
  const getShade = createShading(neighbours, undefined, colors.shades.slice(0, 3), colors.empty);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${-HALF_WIDTH} ${-HALF_HEIGHT} ${2 * HALF_WIDTH} ${2 * HALF_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      {neighbours.map((area) => (
        <Path
          key={area.id}
          d={toPath(area)}
          fill={getShade(area)}
          fillRule="evenodd"
          stroke={colors.border}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ))}
      <Path d={toPath(ownArea)} fill={colors.raisedWall[1]} fillRule="evenodd" transform="translate(0 6)" />
      <Path
        d={toPath(ownArea)}
        fill={colors.raisedShades[2]}
        fillRule="evenodd"
        stroke={colors.raisedBorder}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
};
