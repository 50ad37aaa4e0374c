import { StyleSheet, View } from 'react-native';

import { FloatingButton } from './floating-button';
import { RADIUS, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-connection';
import { useMapColors } from '../../hooks/use-map-colors';
import { useTranslation } from '../../hooks/use-translation';
import { addOpacity } from '../../utils/color';
import { Badge } from '../ui/badge';
import { Chip } from '../ui/chip';
import { Text } from '../ui/text';

/** The data credit, the map's status and the locate button, above the sheet. The base map's logo has the left corner. */
export const MapNotes = ({ isSchematic, markersQuery, bottom, onLocate }) => {
  const colors = useMapColors();
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <View style={[styles.notes, { bottom: bottom + SPACING.xs }]}>
      {onLocate && (
        <FloatingButton icon="navigate" color="primaryText" label={t('map.locate')} onPress={onLocate} />
      )}
      {isOffline && (
        <Badge tone="warning" icon="cloud-offline" label={t('map.offline')} style={styles.note} />
      )}
      {!isOffline && markersQuery.isError && (
        <Chip icon="refresh" label={t('map.retryPins')} onPress={() => markersQuery.refetch()} />
      )}
      <View style={[styles.note, styles.credit, { backgroundColor: addOpacity(colors.ground, 0.85) }]}>
        <Text
          variant="caption"
          isVerbatim={!isSchematic}
          maxFontSizeMultiplier={1.3}
          style={styles.creditText}
        >
          {isSchematic ? t('map.schematic') : t('map.credit')}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notes: {
    position: 'absolute',
    right: SPACING.md,
    maxWidth: '76%',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  note: { alignSelf: 'flex-end', pointerEvents: 'none' },
  credit: { paddingHorizontal: 6, borderRadius: RADIUS.small },
  creditText: { fontSize: 10 },
});
