import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/use-theme';

const GRID_POSITIONS = ['33.3%', '66.6%'];

/** The outline of the crop with a grid of thirds. It dims the `margin` points around it. */
export const CropFrame = ({ size, margin }) => {
  const { colors } = useTheme();
  const lineColor = { backgroundColor: colors.onCover };
  return (
    <View style={[styles.mask, { borderWidth: margin, borderColor: colors.scrim }]}>
      <View style={[styles.frame, size, { borderColor: colors.onCover }]}>
        {GRID_POSITIONS.map((left) => (
          <View key={left} style={[styles.column, lineColor, { left }]} />
        ))}
        {GRID_POSITIONS.map((top) => (
          <View key={top} style={[styles.row, lineColor, { top }]} />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  mask: { position: 'absolute', pointerEvents: 'none' },
  frame: { borderWidth: 2 },
  column: { position: 'absolute', top: 0, bottom: 0, width: 1, opacity: 0.45 },
  row: { position: 'absolute', left: 0, right: 0, height: 1, opacity: 0.45 },
});
