import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useMapColors } from '../../hooks/use-map-colors';
import { useTranslation } from '../../hooks/use-translation';
import { Text } from '../ui/text';

export const ShadeLegend = () => {
  const { shades } = useMapColors();
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('map.legend.description')} style={styles.legend}>
      <View style={styles.ramp}>
        {shades.map((shade) => (
          <View key={shade} style={[styles.swatch, { backgroundColor: shade }]} />
        ))}
      </View>
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {t('map.legend.few')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('map.legend.many')}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { minWidth: 76, gap: SPACING.xs },
  ramp: { flexDirection: 'row', height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  swatch: { flex: 1 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
});
