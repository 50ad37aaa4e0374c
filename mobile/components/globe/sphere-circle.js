import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A circle of `scale` times the globe's current radius. */
export const SphereCircle = ({ view, scale = 1, fill }) => {
  const animatedProps = useAnimatedProps(() => ({ r: view.get().radius * scale }));
  return <AnimatedCircle animatedProps={animatedProps} fill={fill} />;
};
