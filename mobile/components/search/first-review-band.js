import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { getLocality } from '../../utils/names';
import { PlaceCard } from '../place/place-card';
import { HorizontalScroll } from '../ui/horizontal-scroll';
import { SectionHeader } from '../ui/section-header';

export const FirstReviewBand = ({ places }) => {
  const { colors } = useTheme();
  const { t, language } = useTranslation();
  if (places.length === 0) return null;
  return (
    <View testID="first-review-band" style={[styles.band, { backgroundColor: colors.warningTint }]}>
      <SectionHeader title={t('search.firstReview.title')} subtitle={t('search.firstReview.subtitle')} />
      <HorizontalScroll gap={SPACING.md}>
        {places.map((place) => (
          <PlaceCard
            key={place.id}
            place={place}
            details={getLocality(place, language)}
            highlight={t('search.firstReview.action')}
          />
        ))}
      </HorizontalScroll>
    </View>
  );
};

const styles = StyleSheet.create({
  band: { gap: SPACING.md, paddingVertical: SPACING.lg, marginVertical: SPACING.sm },
});
