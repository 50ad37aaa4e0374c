import { StyleSheet, View } from 'react-native';

import { AreaSilhouette } from './area-silhouette';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { countPlaces } from '../../utils/map/atlas';
import { getName } from '../../utils/names';
import { Card } from '../ui/card';
import { HorizontalScroll } from '../ui/horizontal-scroll';
import { Text } from '../ui/text';

export const AreaCards = ({ areas, category, onSelect }) => {
  const { colors } = useTheme();
  const { t, language } = useTranslation();
  return (
    <HorizontalScroll>
      {areas.map((area) => (
        <Card key={area.id} isFlush style={styles.card} onPress={() => onSelect(area)}>
          <View style={[styles.emblem, { backgroundColor: colors.primaryTint }]}>
            <AreaSilhouette area={area} size={34} />
          </View>
          <View>
            <Text variant="detailStrong">{getName(area, language)}</Text>
            <Text variant="detail" color="textSecondary">
              {t('common.placeCount', { count: countPlaces(area, category) })}
            </Text>
          </View>
        </Card>
      ))}
    </HorizontalScroll>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 68,
    paddingLeft: 10,
    paddingRight: SPACING.lg,
  },
  emblem: { padding: 6, borderRadius: RADIUS.control },
});
