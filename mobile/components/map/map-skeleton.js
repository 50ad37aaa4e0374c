import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import world from '../../assets/globe/world.json';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useMapColors } from '../../hooks/use-map-colors';
import { useTheme } from '../../hooks/use-theme';
import { toSvgPath } from '../../utils/map/geometry';
import { Skeleton } from '../ui/skeleton';
import { SkeletonBlock } from '../ui/skeleton-block';

const COUNTRY_PATH = toSvgPath([world.ethiopia.map(({ points }) => points)], { lat: 9.15, lng: 40.5 }, 20);

export const MapSkeleton = ({ stage }) => {
  const { colors } = useTheme();
  const mapColors = useMapColors();
  return (
    <View style={[styles.fill, { backgroundColor: mapColors.ground }]}>
      <Skeleton style={[styles.fill, { paddingTop: stage.topInset }]}>
        <Svg width="100%" viewBox="-160 -130 320 260" style={styles.fill}>
          <Path d={COUNTRY_PATH} fill={mapColors.shades[1]} transform="translate(0 8) scale(1 0.87)" />
          <Path d={COUNTRY_PATH} fill={mapColors.shades[0]} transform="scale(1 0.87)" />
        </Svg>
        <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <SkeletonBlock width="55%" height={22} />
          <SkeletonBlock width="40%" />
          <SkeletonBlock height={68} radius={RADIUS.card} />
        </View>
      </Skeleton>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    gap: SPACING.md,
    padding: SCREEN_MARGIN,
    paddingTop: SPACING.xxl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
