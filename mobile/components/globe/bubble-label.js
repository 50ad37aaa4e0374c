import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTranslation } from '../../hooks/use-translation';
import { createBubble, projectVector } from '../../utils/globe/projection';
import { getName } from '../../utils/names';
import { MapLabel } from '../map/map-label';

const WIDTH = 240;
const OFFSET = 32;

/** The name of `community`, which follows its bubble. `center` is the globe's, in points. */
export const BubbleLabel = ({ community, view, center, pointsPerUnit }) => {
  const { language } = useTranslation();
  const { vector, radius } = createBubble(community);
  const position = useAnimatedStyle(() => {
    const { x, y, depth } = projectVector(vector, view.get());
    const bubbleTop = y - radius * view.get().bubbleScale;
    return {
      opacity: depth < 0 ? 0 : 1,
      transform: [{ translateX: x * pointsPerUnit }, { translateY: bubbleTop * pointsPerUnit }],
    };
  });
  return (
    <Animated.View
      aria-hidden
      testID="globe-label"
      style={[styles.label, { left: center.x - WIDTH / 2, top: center.y - OFFSET }, position]}
    >
      <MapLabel text={getName(community, language)} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  label: { position: 'absolute', width: WIDTH, alignItems: 'center', pointerEvents: 'none' },
});
