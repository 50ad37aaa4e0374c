import { StyleSheet, View } from 'react-native';

import { PlaceCard } from './place-card';
import { SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { formatDistance, getDistanceMeters } from '../../utils/distance';
import { joinDetails } from '../../utils/names';
import { getOpeningStatus } from '../../utils/opening-hours';
import { HorizontalScroll } from '../ui/horizontal-scroll';
import { SectionHeader } from '../ui/section-header';

/** Cards of `places` with their distance from `origin`. It draws nothing for an empty list. */
export const NearbyPlaces = ({ title, action, places, origin }) => {
  const { t } = useTranslation();
  if (!origin || places.length === 0) return null;
  return (
    <View testID="nearby-places" style={styles.section}>
      <SectionHeader title={title} action={action} />
      <HorizontalScroll gap={SPACING.md}>
        {places.map((place) => (
          <PlaceCard
            key={place.id}
            place={place}
            details={t(`common.category.${place.category}`)}
            highlight={joinDetails(
              formatDistance(getDistanceMeters(origin, place), t),
              getOpeningStatus(place.hours)?.isOpen && t('place.open'),
            )}
          />
        ))}
      </HorizontalScroll>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
