import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PlaceCover } from './place-cover';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

/** A place in a row that scrolls sideways. `highlight` is its last line, in the primary colour. */
export const PlaceCard = ({ place, details, highlight }) => {
  const navigation = useNavigation();
  const { language } = useTranslation();
  return (
    <Card isFlush style={styles.card} onPress={() => navigation.push('Place', { placeId: place.id })}>
      <PlaceCover place={place} tileSize={32} style={styles.cover} />
      <View style={styles.texts}>
        <Text variant="detailStrong" numberOfLines={2} testID="place-card-name">
          {getName(place, language)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.details}>
          {details}
        </Text>
        <Text variant="captionStrong" color="primaryText">
          {highlight}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { width: 156 },
  cover: { height: 64 },
  texts: { flexGrow: 1, gap: 2, padding: SPACING.md },
  details: { flexGrow: 1 },
});
