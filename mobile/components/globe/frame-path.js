import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws the path `name` of the shared value `frame`, without rendering again. */
export const FramePath = ({ frame, name, ...props }) => {
  // A lone move command draws nothing, for a path that is wholly on the far side.
  const animatedProps = useAnimatedProps(() => ({ d: frame.get()[name] || 'M0 0' }));
  return <AnimatedPath testID={`globe-${name}`} animatedProps={animatedProps} {...props} />;
};
