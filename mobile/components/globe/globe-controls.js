import { StyleSheet, View } from 'react-native';

import { BubbleSwatch } from './bubble-swatch';
import { GLOBE_COLORS } from '../../constants/map-colors';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

const ZOOM_FACTOR = 2;

/** The legend, and zoom buttons for those who cannot pinch. */
export const GlobeControls = ({ bottom, onZoom }) => {
  const { t } = useTranslation();
  const renderKey = (isCountry, label) => (
    <View style={styles.key}>
      <BubbleSwatch isCountry={isCountry} />
      <Text variant="caption" color="onCover">
        {label}
      </Text>
    </View>
  );
  return (
    <View style={[styles.controls, { bottom: bottom + SPACING.sm }]}>
      <View style={styles.legend}>
        {renderKey(false, t('globe.legend.city'))}
        {renderKey(true, t('globe.extent.country'))}
      </View>
      <View style={styles.zoom}>
        <IconButton
          icon="add"
          color="onCover"
          label={t('globe.zoomIn')}
          onPress={() => onZoom(ZOOM_FACTOR)}
        />
        <IconButton
          icon="remove"
          color="onCover"
          label={t('globe.zoomOut')}
          onPress={() => onZoom(1 / ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  zoom: { borderRadius: RADIUS.pill, backgroundColor: GLOBE_COLORS.control },
  legend: { flex: 1, gap: 2, pointerEvents: 'none' },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
