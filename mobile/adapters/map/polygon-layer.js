import { memo } from 'react';
import { Polygon } from 'react-native-maps';

const toCoordinates = (ring) => ring.map(([longitude, latitude]) => ({ latitude, longitude }));

export const PolygonLayer = memo(({ polygons }) =>
  polygons.map(({ rings: [outerRing, ...holes], ...colors }, index) => (
    <Polygon
      key={index}
      holes={holes.map(toCoordinates)}
      coordinates={toCoordinates(outerRing)}
      {...colors}
    />
  )),
);
PolygonLayer.displayName = 'PolygonLayer';
