import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { getLocality, getName, joinDetails } from '../../utils/names';
import { PlaceCover } from '../place/place-cover';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** The place that a question is about. With `onPress` it is a link. */
export const QuestionSubject = ({ place, onPress }) => {
  const { t, language } = useTranslation();
  return (
    <Card isFlush style={styles.card} onPress={onPress}>
      <PlaceCover place={place} style={styles.cover} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getName(place, language)}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {joinDetails(t(`common.category.${place.category}`), getLocality(place, language))}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" color="textSecondary" />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  cover: { width: 48, height: 48, borderRadius: RADIUS.control },
  texts: { flex: 1 },
});
