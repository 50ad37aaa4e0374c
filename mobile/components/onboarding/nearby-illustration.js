import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CATEGORIES } from '../../constants/categories';
import { RADIUS, SHADOW, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon } from '../ui/icon';

// Lengths are percentages of the illustration's size.
const RING_RADII = [49, 33, 17];
const PINS = [
  { category: 'cafe', left: 14, top: 22, size: 17 },
  { category: 'pharmacy', left: 66, top: 20, size: 20 },
  { category: 'hotel', left: 37, top: 0, size: 13 },
  { category: 'restaurant', left: 20, top: 65, size: 20 },
  { category: 'bank', left: 72, top: 69, size: 15 },
];
const WINDOW_HEIGHT_FRACTION = 0.36;
const SHORT_WINDOW_HEIGHT = 700;
const SHORT_WINDOW_SIZE = 130;

/** The user's position among the pins of nearby places. */
export const NearbyIllustration = () => {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const size = height < SHORT_WINDOW_HEIGHT ? SHORT_WINDOW_SIZE : height * WINDOW_HEIGHT_FRACTION;
  const toPoints = (percentage) => (percentage * size) / 100;

  return (
    <View aria-hidden style={styles.frame}>
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {RING_RADII.map((radius) => (
            <Circle key={radius} cx={50} cy={50} r={radius} fill={colors.onCover} fillOpacity={0.13} />
          ))}
          <Circle cx={50} cy={50} r={5} fill={colors.selection} stroke={colors.onCover} strokeWidth={1.8} />
        </Svg>
        {PINS.map((pin) => (
          <View
            key={pin.category}
            style={[
              styles.pin,
              {
                left: toPoints(pin.left),
                top: toPoints(pin.top),
                width: toPoints(pin.size),
                height: toPoints(pin.size),
                backgroundColor: colors.onCover,
              },
            ]}
          >
            <Icon
              name={CATEGORIES[pin.category].icon}
              size={Math.round(toPoints(pin.size) / 2)}
              color={CATEGORIES[pin.category].color}
            />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  pin: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    ...SHADOW,
  },
});
