import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { clampTransform, IDENTITY_TRANSFORM, scaleTransform } from '../utils/crop-geometry';

const DOUBLE_TAP_ZOOM = 2.5;

/**
 * Lets the user drag, pinch and double-tap content of size `content` behind a frame of size `frame`.
 * The gestures run on the UI thread.
 */
export const usePanZoom = (content, frame, { isPanEnabled = true } = {}) => {
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const zoomBy = (factor) => {
    'worklet';
    transform.set(clampTransform(scaleTransform(transform.get(), factor), content, frame));
  };
  const pan = Gesture.Pan()
    .enabled(isPanEnabled)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { zoom, x, y } = transform.get();
      transform.set(clampTransform({ zoom, x: x + changeX, y: y + changeY }, content, frame));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => zoomBy(scaleChange));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => zoomBy(transform.get().zoom > 1 ? 0 : DOUBLE_TAP_ZOOM));

  const animatedStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return { gesture: Gesture.Simultaneous(pan, pinch, doubleTap), animatedStyle, transform, zoomBy };
};
