import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceCover } from './place-cover';
import { PlaceDetailsLine } from './place-details-line';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { getName, getSecondaryName } from '../../utils/names';
import { SaveButton } from '../saved/save-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/**
 * A place in a list. It opens the place, after calling `onOpen`. `details` replaces the third line.
 * @param {{ place: import('../../types/api').components['schemas']['PlaceSummary'] }} props
 */
export const PlaceRow = memo(({ place, origin, details, onOpen, style }) => {
  const navigation = useNavigation();
  const { language } = useTranslation();
  const openPlace = () => {
    onOpen?.(place);
    navigation.push('Place', { placeId: place.id });
  };

  return (
    <View style={[styles.row, style]}>
      <Touchable testID="place-row" style={styles.link} onPress={openPlace}>
        <PlaceCover place={place} style={styles.cover} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2} testID="place-name">
            {getName(place, language)}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={1} isVerbatim>
            {getSecondaryName(place, language)}
          </Text>
          {details ?? <PlaceDetailsLine place={place} origin={origin} />}
        </View>
      </Touchable>
      <SaveButton place={place} />
    </View>
  );
});
PlaceRow.displayName = 'PlaceRow';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.xs },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  cover: { width: 64, height: 64, borderRadius: RADIUS.control },
  texts: { flex: 1 },
});
