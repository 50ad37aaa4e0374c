import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FirstReviewBand } from './first-review-band';
import { NoMatches } from './no-matches';
import { ResultsHeader } from './results-header';
import { SearchSuggestions } from './search-suggestions';
import { usePlaceSearch } from '../../hooks/use-places';
import { usePosition } from '../../hooks/use-position';
import { useTranslation } from '../../hooks/use-translation';
import { hasFilters } from '../../utils/search-filters';
import { arrangeSearchRows } from '../../utils/search-layout';
import { PlaceRow } from '../place/place-row';
import { PagedList } from '../ui/paged-list';
import { QueryView } from '../ui/query-view';

const getRowType = (row) => row.type;

export const SearchResults = ({ search, onOpenPlace }) => {
  const { t } = useTranslation();
  const position = usePosition();
  const query = usePlaceSearch(search.params);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { data: page } = query;
  const rows = useMemo(() => page && arrangeSearchRows(page, search.filters), [page, search.filters]);
  const origin = search.params.sort === 'distance' ? position : undefined;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.query, search.filters]);

  const renderRow = ({ item }) => {
    if (item.type === 'firstReview') return <FirstReviewBand places={item.places} />;
    if (item.type === 'suggestions') return <SearchSuggestions />;
    return <PlaceRow place={item.place} origin={origin} onOpen={onOpenPlace} />;
  };

  const renderPage = () => {
    const header = <ResultsHeader page={page} search={search} />;
    if (page.totalCount > 0) {
      return (
        <PagedList
          ref={listRef}
          query={query}
          data={rows}
          getItemType={getRowType}
          renderItem={renderRow}
          ListHeaderComponent={header}
        />
      );
    }
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        {header}
        <NoMatches search={search} message={!hasFilters(search.filters) && t('search.noMatchesHint')} />
        <SearchSuggestions />
      </ScrollView>
    );
  };

  // The previous search's results stay, dimmed, until the new ones arrive.
  const isOutdated = query.isPlaceholderData;
  return (
    <View
      testID="search-results"
      aria-busy={isOutdated}
      style={[styles.results, isOutdated && styles.outdated]}
    >
      <QueryView query={query}>{renderPage}</QueryView>
    </View>
  );
};

const styles = StyleSheet.create({
  results: { flex: 1 },
  outdated: { opacity: 0.5 },
});
