import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTranslation } from '../../hooks/use-translation';

const PULSE_DURATION_MS = 800;

/** Pulses the SkeletonBlocks inside it while a screen loads. */
export const Skeleton = ({ style, children }) => {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[style, pulse]}>
      {children}
    </Animated.View>
  );
};
