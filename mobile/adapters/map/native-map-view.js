import { Fragment, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { createBaseStyle } from './base-style';
import { getLayersKey, useMountOrder } from './child-order';
import { fromCoordinate, fromNativeCamera, toNativeCamera } from './native-camera';
import { NativeMarker } from './native-marker';
import { PolygonLayer } from './polygon-layer';
import { useMapColors } from '../../hooks/use-map-colors';
import { FLIGHT_DURATION_MS, MAX_ZOOM, MIN_ZOOM } from '../../utils/map/camera';

// Apple Maps has its own muted style. Its zoom limits would reset the pitch.
const PLATFORM_PROPS = Platform.select({
  android: {
    minZoomLevel: MIN_ZOOM,
    maxZoomLevel: MAX_ZOOM,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
  },
  ios: { mapType: 'mutedStandard', showsPointsOfInterests: false },
});

/** @param {import('./index').MapViewProps} props */
export const NativeMapView = ({
  camera,
  height,
  padding,
  layers = [],
  markers = [],
  isStatic = false,
  onPress,
  onCameraIdle,
}) => {
  const colors = useMapColors();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef(null);
  const [initialCamera] = useState(() => toNativeCamera(camera, height));
  const [isReady, setIsReady] = useState(false);
  const baseStyle = useMemo(() => createBaseStyle(colors), [colors]);
  const orderedMarkers = useMountOrder(markers);

  const moveCamera = useEffectEvent((target) => {
    const nativeCamera = toNativeCamera(target, height);
    if (isMotionReduced || isStatic) mapRef.current.setCamera(nativeCamera);
    else mapRef.current.animateCamera(nativeCamera, { duration: FLIGHT_DURATION_MS });
  });
  useEffect(() => {
    if (isReady) moveCamera(camera);
  }, [camera, isReady]);

  // The event's region is the box around a pitched view, from which the zoom does not follow.
  const reportCamera = async () => {
    // getCamera rejects if the map is unmounted before it answers.
    const nativeCamera = await mapRef.current?.getCamera().catch(() => null);
    if (nativeCamera) onCameraIdle(fromNativeCamera(nativeCamera, height));
  };

  return (
    <MapView
      ref={mapRef}
      style={{ height }}
      initialCamera={initialCamera}
      // Android throws if it receives a padding between its layout and mapReady.
      mapPadding={isReady && padding ? { left: 0, right: 0, ...padding } : undefined}
      customMapStyle={baseStyle}
      liteMode={isStatic}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      // Walls and columns are drawn for heading 0. Apple Maps ignores a camera's pitch without pitchEnabled.
      rotateEnabled={false}
      pitchEnabled={!isStatic}
      showsCompass={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      // Polygons lose taps at high zoom, so the caller hit-tests the map's own coordinate.
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onPress?.(fromCoordinate(nativeEvent.coordinate))
      }
      onRegionChangeComplete={onCameraIdle && reportCamera}
      {...PLATFORM_PROPS}
    >
      {layers.map((polygons, index) => (
        <PolygonLayer key={getLayersKey(layers.slice(0, index + 1))} polygons={polygons} />
      ))}
      <Fragment key={getLayersKey(layers)}>
        {orderedMarkers.map((marker) => (
          <NativeMarker key={marker.key} marker={marker} />
        ))}
      </Fragment>
    </MapView>
  );
};
