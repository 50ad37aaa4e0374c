import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { addOpacity } from '../../utils/color';

const HALO_WIDTH = 3;

/** A marker's round body. It has a halo and no shadow, since Android crops a marker's bitmap to its view. */
export const MarkerDisc = ({ color, size = 30, children }) => {
  const { colors } = useTheme();
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.halo, { backgroundColor: addOpacity(color, 0.22) }]}>
        <View
          style={[
            styles.disc,
            { minWidth: size, height: size, backgroundColor: color, borderColor: colors.onCover },
          ]}
        >
          {children}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { padding: HALO_WIDTH, borderRadius: RADIUS.pill },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
