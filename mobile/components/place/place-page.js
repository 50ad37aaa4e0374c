import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NearbyPlaces } from './nearby-places';
import { PlaceAbout } from './place-about';
import { PlaceActions } from './place-actions';
import { PlaceFacts } from './place-facts';
import { COVER_HEIGHT, PlaceHeading } from './place-heading';
import { PlaceMap } from './place-map';
import { PlaceTopBar } from './place-top-bar';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { useTranslation } from '../../hooks/use-translation';
import { canReviewPlace } from '../../utils/review-content';
import { PlaceQuestions } from '../question/place-questions';
import { OutboxStatus } from '../review/outbox-status';
import { PlaceReviews } from '../review/place-reviews';
import { WriteReviewButton } from '../review/write-review-button';
import { Notice } from '../ui/notice';
import { ScreenFooter } from '../ui/screen-footer';
import { Text } from '../ui/text';
import { UnderlineTabs } from '../ui/underline-tabs';

const TABS = { reviews: PlaceReviews, questions: PlaceQuestions, about: PlaceAbout };
const TOP_BAR_HEIGHT = 60;

const getGeneratedLanguage = ({ nameEnOrigin, nameAmOrigin }) => {
  if (nameAmOrigin === 'generated') return 'am';
  return nameEnOrigin === 'generated' ? 'en' : null;
};

/** @param {{ place: import('../../types/api').components['schemas']['PlaceDetail'] }} props */
export const PlacePage = ({ place }) => {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [tab, setTab] = useState('reviews');
  const [isPastCover, setIsPastCover] = useState(false);
  const TabContent = TABS[tab];
  const canReview = canReviewPlace(place);
  // With no reviews to read, the map is the most useful content, so it comes before the tabs.
  const isUnreviewed = place.reviewCount === 0;
  const generatedLanguage = getGeneratedLanguage(place);

  return (
    <View testID="place-page" style={[styles.page, { backgroundColor: colors.background }]}>
      <PlaceTopBar place={place} isSolid={isPastCover} />
      <ScrollView
        // A review's Sheet is a descendant, and would lose the first tap while its keyboard is open.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        contentContainerStyle={[styles.content, !canReview && { paddingBottom: insets.bottom + SPACING.lg }]}
        onScroll={({ nativeEvent }) =>
          setIsPastCover(nativeEvent.contentOffset.y > COVER_HEIGHT - TOP_BAR_HEIGHT)
        }
      >
        <PlaceHeading place={place} />
        {place.status === 'closed' && (
          <Notice
            tone="warning"
            icon="close-circle-outline"
            message={t('place.closedForGood')}
            style={styles.inset}
          />
        )}
        <PlaceActions place={place} />
        <PlaceFacts place={place} />
        <OutboxStatus placeId={place.id} />
        {isUnreviewed && <PlaceMap place={place} />}
        <View>
          <UnderlineTabs
            options={Object.keys(TABS).map((value) => ({ value, label: t(`place.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          <TabContent place={place} />
        </View>
        {!isUnreviewed && <PlaceMap place={place} />}
        <NearbyPlaces title={t('place.nearby')} places={place.nearby} origin={place} />
        {generatedLanguage && (
          <Text variant="caption" color="textSecondary" style={styles.inset}>
            {t(`place.generatedName.${generatedLanguage}`)}
          </Text>
        )}
      </ScrollView>
      {canReview && (
        <ScreenFooter>
          <WriteReviewButton place={place} />
        </ScreenFooter>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
  inset: { marginHorizontal: SCREEN_MARGIN },
});
