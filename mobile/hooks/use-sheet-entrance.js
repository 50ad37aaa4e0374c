import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

// withTiming jumps to its end when the system's setting reduces motion.
const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Returns the animated styles that fade a sheet's scrim in and slide the sheet up as it mounts. */
export const useSheetEntrance = () => {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, TIMING));
  }, [progress]);

  return {
    scrimStyle: useAnimatedStyle(() => ({ opacity: progress.get() })),
    sheetStyle: useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * height }] })),
  };
};
