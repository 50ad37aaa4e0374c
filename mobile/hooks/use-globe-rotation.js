import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import { getNearestLongitude, INITIAL_ORIENTATION } from '../utils/globe/orientation';
import { createView } from '../utils/globe/projection';

const MAX_LATITUDE = 75;
const MIN_ZOOM = 1;
const MAX_ZOOM = 12;
const DECELERATION = 0.996;
const TURN_TIMING = { duration: 750, easing: Easing.inOut(Easing.cubic) };
const ZOOM_TIMING = { duration: 250 };

/** Rotates and zooms a globe of `radius` points on the UI thread. Reanimated honours the reduce-motion setting. */
export const useGlobeRotation = (radius) => {
  const lat = useSharedValue(INITIAL_ORIENTATION.lat);
  const lng = useSharedValue(INITIAL_ORIENTATION.lng);
  const zoom = useSharedValue(INITIAL_ORIENTATION.zoom);
  const view = useDerivedValue(() => createView(lat.get(), lng.get(), zoom.get()));
  const degreesPerPoint = 180 / Math.PI / radius;

  const pan = Gesture.Pan()
    .withTestId('globe-pan')
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(lat);
      cancelAnimation(lng);
    })
    .onChange(({ changeX, changeY }) => {
      const scale = degreesPerPoint / zoom.get();
      lng.set(lng.get() - changeX * scale);
      lat.set(clamp(lat.get() + changeY * scale, -MAX_LATITUDE, MAX_LATITUDE));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const scale = degreesPerPoint / zoom.get();
      lng.set(withDecay({ velocity: -velocityX * scale, deceleration: DECELERATION }));
      lat.set(
        withDecay({
          velocity: velocityY * scale,
          deceleration: DECELERATION,
          clamp: [-MAX_LATITUDE, MAX_LATITUDE],
        }),
      );
    });
  const pinch = Gesture.Pinch()
    .withTestId('globe-pinch')
    .onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, MIN_ZOOM, MAX_ZOOM)));

  return {
    view,
    gesture: Gesture.Simultaneous(pan, pinch),
    turnTo: (orientation) => {
      lat.set(withTiming(orientation.lat, TURN_TIMING));
      lng.set(withTiming(getNearestLongitude(orientation.lng, lng.get()), TURN_TIMING));
      zoom.set(withTiming(orientation.zoom, TURN_TIMING));
    },
    zoomBy: (factor) => zoom.set(withTiming(clamp(zoom.get() * factor, MIN_ZOOM, MAX_ZOOM), ZOOM_TIMING)),
  };
};
