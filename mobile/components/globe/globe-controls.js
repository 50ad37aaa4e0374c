import { StyleSheet, View } from 'react-native';

import { BubbleSwatch } from './bubble-swatch';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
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
      <IconButton
        variant="cover"
        icon="remove"
        label={t('globe.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <IconButton variant="cover" icon="add" label={t('globe.zoomIn')} onPress={() => onZoom(ZOOM_FACTOR)} />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  legend: { flex: 1, gap: 2, pointerEvents: 'none' },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
