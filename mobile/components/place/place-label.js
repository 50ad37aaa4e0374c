import { StyleSheet, View } from 'react-native';

import { PlaceCover } from './place-cover';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { describePlace, getName } from '../../utils/names';
import { Text } from '../ui/text';

/** Names the place that a form or a card is about. */
export const PlaceLabel = ({ place, coverSize = 56, trailing }) => {
  const { t, language } = useTranslation();
  return (
    <View style={styles.heading}>
      <PlaceCover
        place={place}
        iconSize={coverSize * 0.42}
        style={[styles.cover, { width: coverSize, height: coverSize }]}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{getName(place, language)}</Text>
        <Text variant="detail" color="textSecondary">
          {describePlace(place, t, language)}
        </Text>
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cover: { borderRadius: RADIUS.control },
  texts: { flex: 1 },
});
