import { ScrollView, StyleSheet, View } from 'react-native';

import { CategoryGrid } from './category-grid';
import { FirstReviewBand } from './first-review-band';
import { RecentSearches } from './recent-searches';
import { SearchSuggestions } from './search-suggestions';
import { SPACING } from '../../constants/theme';
import { usePlaceSearch } from '../../hooks/use-places';
import { usePosition } from '../../hooks/use-position';
import { useTranslation } from '../../hooks/use-translation';
import { PlaceRow } from '../place/place-row';
import { QueryView } from '../ui/query-view';
import { SectionHeader } from '../ui/section-header';
import { SkeletonRows } from '../ui/skeleton-rows';

const NEARBY_ROW_COUNT = 3;

/** The Search tab before any text or filter. */
export const SearchLanding = ({ search }) => {
  const { t } = useTranslation();
  const position = usePosition();
  // The landing shows only the two special rows, so it asks for the smallest page of results.
  const query = usePlaceSearch({ ...search.params, limit: 1 });

  const renderRows = ({ nearby, needsFirstReview }) => {
    const nearest = position ? nearby.slice(0, NEARBY_ROW_COUNT) : [];
    return (
      <>
        {nearest.length > 0 && (
          <View testID="nearby-places">
            <SectionHeader
              title={t('search.nearby')}
              action={{ label: t('search.seeAll'), onPress: () => search.setFilter('sort', 'distance') }}
            />
            {nearest.map((place) => (
              <PlaceRow key={place.id} place={place} origin={position} />
            ))}
          </View>
        )}
        <FirstReviewBand
          places={needsFirstReview.filter((place) => !nearest.some(({ id }) => id === place.id))}
        />
        <SearchSuggestions />
      </>
    );
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <CategoryGrid onSelect={(category) => search.setFilter('category', category)} />
      <RecentSearches onSelect={search.changeText} />
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {renderRows}
      </QueryView>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
