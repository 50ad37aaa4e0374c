import { useLayoutEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { createProjection } from './projection';
import { usePreviewCamera } from './use-preview-camera';
import { useMapColors } from '../../hooks/use-map-colors';
import { clamp, MAX_ZOOM, MIN_ZOOM } from '../../utils/map/camera';

const MAX_TAP_DISTANCE = 5;
const WHEEL_PIXELS_PER_ZOOM = 300;

const drawPolygon = (context, { rings, fillColor, strokeColor, strokeWidth }, project) => {
  context.beginPath();
  for (const ring of rings) {
    ring.forEach(([lng, lat], index) => {
      const { x, y } = project({ lat, lng });
      if (index === 0) context.moveTo(x, y);
      else context.lineTo(x, y);
    });
  }
  Object.assign(context, {
    fillStyle: fillColor,
    strokeStyle: strokeColor,
    lineWidth: strokeWidth,
    lineJoin: 'round',
  });
  context.fill('evenodd');
  context.stroke();
};

const getPoint = ({ nativeEvent }) => ({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });

/**
 * The stand-in for adapters/map/native-map-view.js. It draws the same props on a canvas, over plain ground.
 * @param {import('../../adapters/map').MapViewProps} props
 */
export const PreviewMapView = ({
  camera: target,
  height,
  padding,
  layers = [],
  markers = [],
  onPress,
  onCameraIdle,
}) => {
  const colors = useMapColors();
  const canvasRef = useRef(null);
  const drag = useRef(null);
  const [width, setWidth] = useState(0);
  const { camera, setCamera, isMoving } = usePreviewCamera(target, onCameraIdle);
  const { project, unproject } = createProjection(camera, { width, height }, padding);

  useLayoutEffect(() => {
    const canvas = canvasRef.current;
    Object.assign(canvas, { width: width * devicePixelRatio, height: height * devicePixelRatio });
    const context = canvas.getContext('2d');
    context.scale(devicePixelRatio, devicePixelRatio);
    layers.flat().forEach((polygon) => drawPolygon(context, polygon, project));
  });

  const startDrag = (event) => {
    event.target.setPointerCapture(event.pointerId);
    drag.current = { point: getPoint(event), position: unproject(getPoint(event)), isTap: true };
  };
  const continueDrag = (event) => {
    if (!drag.current) return;
    const { point, position } = drag.current;
    const { x, y } = getPoint(event);
    drag.current.isTap &&= Math.hypot(x - point.x, y - point.y) <= MAX_TAP_DISTANCE;
    if (drag.current.isTap) return;
    const { lat, lng } = unproject({ x, y });
    setCamera({ ...camera, lat: camera.lat + position.lat - lat, lng: camera.lng + position.lng - lng });
  };
  const endDrag = () => {
    if (drag.current?.isTap) onPress?.(drag.current.position);
    drag.current = null;
  };
  const zoomByWheel = ({ deltaY }) =>
    setCamera({ ...camera, zoom: clamp(camera.zoom - deltaY / WHEEL_PIXELS_PER_ZOOM, MIN_ZOOM, MAX_ZOOM) });

  const renderMarker = (marker) => {
    const { x, y } = project(marker);
    if (x < 0 || x > width || y < 0 || y > height) return null;
    const offset = marker.anchor ? marker.anchor.height / 2 - marker.anchor.top : 0;
    return (
      <Pressable
        key={marker.key}
        testID="map-marker"
        role={marker.onPress && 'button'}
        aria-label={marker.label}
        style={[styles.marker, { left: x, top: y + offset }]}
        onPress={marker.onPress}
      >
        {marker.view}
      </Pressable>
    );
  };

  return (
    <View
      testID="map"
      aria-busy={isMoving}
      style={[styles.map, { height, backgroundColor: colors.ground }]}
      onWheel={zoomByWheel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <canvas
        ref={canvasRef}
        style={{ width, height, touchAction: 'none' }}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
      />
      {markers.map(renderMarker)}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { overflow: 'clip' },
  marker: { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' },
});
